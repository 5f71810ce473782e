import { screen } from '@testing-library/react-native';
import { addServerGrant } from '../../../dev/server/addServerGrant';
import type { FakeServices } from '../../../dev/services/createFakeServices';
import { openAccess } from '../../../test/helpers/accessActions';
import { MONTH_KEY } from '../../../test/helpers/licenceActions';
import { actAndFlush, pressControl } from '../../../test/helpers/renderApp';
import { DAY_MS } from '../../domain/time';
import { buySubscription } from '../../redux/purchaseThunks';

async function subscribeAfter(changeServices: (services: FakeServices) => unknown) {
  const { services } = await openAccess();
  await actAndFlush(() => changeServices(services));
  await pressControl('button', 'Subscribe');
  return services;
}

function openAccessWithOwnedPurchase() {
  return openAccess({}, ({ billing }) => billing.addAcknowledgedPurchase('monthly'));
}

function openAccessWithLongKey() {
  return openAccess({}, services =>
    addServerGrant(services, { kind: 'key', credential: MONTH_KEY, remainingMs: 365 * DAY_MS }),
  );
}

describe('prices', () => {
  test("are the store's, with the best value selected", async () => {
    await openAccess();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /Every 3 months.*4\.000 JOD a month.*12\.000.*Save 20%/,
    );
    expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(/Monthly.*5\.000/);
  });

  test.each<[string, (services: FakeServices) => unknown]>([
    ['Loading prices', ({ billing }) => (billing.delayMs = 1000)],
    ['Could not load the prices', ({ billing }) => (billing.storeState = 'error')],
    ['Google Play is not available', ({ billing }) => (billing.storeState = 'unavailable')],
  ])('"%s" replaces Subscribe', async (text, changeServices) => {
    await openAccess({}, changeServices);

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test.each<[string, (services: FakeServices) => Promise<void>]>([
    ['Retry', () => pressControl('button', 'Retry')],
    ['reconnect', ({ network }) => actAndFlush(() => network.setOnline(true))],
  ])('load again on %s', async (_description, reloadPrices) => {
    const { services } = await openAccess({}, ({ billing, network }) => {
      billing.storeState = 'error';
      network.setOnline(false);
    });
    services.billing.storeState = 'available';

    await reloadPrices(services);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});

describe('a purchase', () => {
  test.each([
    [/Monthly/, '8 Feb 2027, 12:00'],
    [/Every 3 months/, '9 Apr 2027, 12:00'],
  ])('of %s succeeds and renews on %s', async (planName, renewalTime) => {
    await openAccess();
    await pressControl('radio', planName);

    await pressControl('button', 'Subscribe');

    expect(screen.getByText('You are subscribed')).toBeOnTheScreen();
    expect(screen.getByText(renewalTime)).toBeOnTheScreen();
  });

  test("cannot be started again while the store's sheet is open", async () => {
    await subscribeAfter(({ billing }) => (billing.delayMs = 1000));

    expect(screen.getByRole('button', { name: 'Waiting for Google Play…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test.each<[string, number, (services: FakeServices) => unknown]>([
    ['Purchase cancelled', 2, ({ billing }) => (billing.outcome = 'cancelled')],
    ['Google Play had a problem', 2, ({ billing }) => (billing.outcome = 'error')],
    ['Could not confirm your payment', 2, ({ server }) => (server.mode = 'refuse')],
    ['Waiting for payment', 0, ({ billing }) => (billing.outcome = 'pending')],
    ['Confirming your payment', 0, ({ network }) => network.setOnline(false)],
  ])('can end in "%s" with %d plans shown', async (text, planCount, changeServices) => {
    await subscribeAfter(changeServices);

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toHaveLength(planCount);
  });

  test('succeeds although a key ends after it', async () => {
    await openAccessWithLongKey();

    await pressControl('button', 'Subscribe');

    expect(screen.getByText('You are subscribed')).toBeOnTheScreen();
  });

  test('succeeds on Retry after a store error', async () => {
    const services = await subscribeAfter(({ billing }) => (billing.outcome = 'error'));
    services.billing.outcome = 'success';

    await pressControl('button', 'Retry');

    expect(screen.getByText('You are subscribed')).toBeOnTheScreen();
  });

  test('succeeds when its pending payment completes', async () => {
    const services = await subscribeAfter(({ billing }) => (billing.outcome = 'pending'));

    await actAndFlush(() => services.billing.completePendingPayments());

    expect(screen.getByText('You are subscribed')).toBeOnTheScreen();
  });

  test.each([
    ['normal', 'You are subscribed'],
    ['down', 'No change yet'],
  ] as const)('checked again with server mode %s shows "%s"', async (mode, text) => {
    const services = await subscribeAfter(({ server }) => (server.mode = 'down'));
    services.server.mode = mode;

    await pressControl('button', 'Check again');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('replaces the plans if the store account has a subscription', async () => {
    await openAccessWithOwnedPurchase();

    expect(screen.getByText('You already have a subscription')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test.each([
    ['normal', 'You are subscribed'],
    ['slow', 'Restoring…'],
    ['down', 'Could not reach the server, try again'],
    ['rate_limited', 'Too many tries'],
    ['refuse', 'No subscription to restore'],
  ] as const)('with server mode %s shows "%s"', async (mode, text) => {
    const { services } = await openAccessWithOwnedPurchase();
    services.server.mode = mode;

    await pressControl('button', 'Restore');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    ['available', 'No subscription to restore'],
    ['error', 'Google Play had a problem'],
  ] as const)('without a purchase, with store state %s, shows "%s"', async (storeState, text) => {
    const { services } = await openAccess();
    services.billing.storeState = storeState;

    await pressControl('button', 'Restore');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('Manage subscription', () => {
  const SUBSCRIBER = { licence: { kind: 'subscription' } } as const;

  test('replaces the plans while subscribed', async () => {
    await openAccess(SUBSCRIBER);

    expect(screen.getByText('Manage subscription')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('replaces the plans if a key ends after the subscription', async () => {
    const { store } = await openAccessWithLongKey();

    await actAndFlush(() => store.dispatch(buySubscription('monthly')));

    expect(screen.getByText('Manage subscription')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test("opens the store's subscriptions", async () => {
    const { services } = await openAccess(SUBSCRIBER);

    await pressControl('button', /Manage subscription/);

    expect(services.device.openedUrls).toEqual([
      'https://play.google.com/store/account/subscriptions',
    ]);
  });

  test('shows an error if the store cannot be opened', async () => {
    await openAccess(SUBSCRIBER, ({ device }) => (device.canOpenUrls = false));

    await pressControl('button', /Manage subscription/);

    expect(screen.getByText('Could not open Google Play')).toBeOnTheScreen();
  });
});
