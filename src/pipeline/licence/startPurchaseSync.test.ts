import { flushPromises } from '../../../dev/services/flushPromises';
import type { HeadlessApp } from '../../../dev/startHeadlessApp';
import {
  countRequests,
  enterForeground,
  readAccess,
  setOnline,
  skipTime,
  startOtherPhone,
  startSubscribedApp,
  startUnlicensedApp,
} from '../../../test/helpers/licenceActions';
import { restartApp } from '../../../test/helpers/startTestApp';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';
import { buySubscription, restoreSubscription } from '../../redux/purchaseThunks';

jest.useFakeTimers();

function readPurchase(app: HeadlessApp) {
  return {
    status: app.store.getState().purchase.status,
    isGranted: readAccess(app).isGranted,
    isAcknowledged: app.services.billing.listPurchases()[0]?.isAcknowledged,
  };
}

const CONFIRMED = { status: 'owned', isGranted: true, isAcknowledged: true };

test.each([
  ['success', CONFIRMED],
  ['cancelled', { status: 'none', isGranted: false }],
  ['error', { status: 'none', isGranted: false }],
  ['pending', { status: 'pending', isGranted: false, isAcknowledged: false }],
] as const)('a purchase with outcome %s leaves %j', async (outcome, expected) => {
  const app = await startUnlicensedApp();
  app.services.billing.outcome = outcome;

  await app.store.dispatch(buySubscription('monthly'));

  expect(readPurchase(app)).toEqual(expected);
});

describe('a pending payment', () => {
  async function startPendingPayment() {
    const app = await startUnlicensedApp();
    app.services.billing.outcome = 'pending';
    await app.store.dispatch(buySubscription('monthly'));
    return app;
  }

  test('gives access when it completes in the background', async () => {
    const app = await startPendingPayment();

    app.services.billing.completePendingPayments();
    await flushPromises();

    expect(readPurchase(app)).toEqual(CONFIRMED);
  });

  test('is still pending after a restart, and is not sent to the server', async () => {
    const app = await restartApp(await startPendingPayment());

    expect(readPurchase(app).status).toBe('pending');
    expect(countRequests(app, 'POST /purchases/verify')).toBe(0);
  });

  test('is forgotten once the store has cancelled it', async () => {
    const app = await startPendingPayment();
    app.services.billing.cancelPendingPayments();

    await enterForeground(app);

    expect(readPurchase(app).status).toBe('none');
  });
});

describe('a payment that the server has not accepted', () => {
  async function payWithServerMode(mode: 'down' | 'rate_limited' | 'refuse' | 'slow') {
    const app = await startUnlicensedApp();
    app.services.server.mode = mode;
    void app.store.dispatch(buySubscription('monthly'));
    await flushPromises();
    app.services.server.mode = 'normal';
    return app;
  }

  test.each([
    ['down', 'confirming'],
    ['rate_limited', 'confirming'],
    ['refuse', 'refused'],
  ] as const)('with server mode %s is %s and unacknowledged', async (mode, status) => {
    const app = await payWithServerMode(mode);

    expect(readPurchase(app)).toEqual({ status, isGranted: false, isAcknowledged: false });
  });

  test('is confirmed on reconnect', async () => {
    const app = await startUnlicensedApp();
    await setOnline(app, false);
    await app.store.dispatch(buySubscription('monthly'));

    await setOnline(app, true);

    expect(readPurchase(app)).toEqual(CONFIRMED);
  });

  test('is confirmed at the next start', async () => {
    const app = await restartApp(await payWithServerMode('down'));

    expect(readPurchase(app)).toEqual(CONFIRMED);
  });

  test('is confirmed on foreground', async () => {
    const app = await payWithServerMode('down');

    await enterForeground(app);

    expect(readPurchase(app)).toEqual(CONFIRMED);
  });

  test('is confirmed within a minute of the server recovering', async () => {
    const app = await payWithServerMode('down');

    await app.services.clock.advanceTime(MINUTE_MS);

    expect(readPurchase(app)).toEqual(CONFIRMED);
  });

  test('is found by a licence check if only the response was lost', async () => {
    const app = await payWithServerMode('slow');

    await app.services.clock.advanceTime(MINUTE_MS);

    expect(readPurchase(app)).toEqual(CONFIRMED);
    expect(countRequests(app, 'POST /purchases/verify')).toBe(1);
  });

  test('stays confirmed when an earlier attempt times out', async () => {
    const app = await payWithServerMode('slow');
    await enterForeground(app);

    await app.services.clock.advanceTime(10 * SECOND_MS);

    expect(readPurchase(app)).toEqual(CONFIRMED);
  });
});

describe('a subscription bought on another phone', () => {
  async function startBothPhones() {
    const oldApp = await startSubscribedApp();
    return { oldApp, newApp: await startOtherPhone(oldApp.services) };
  }

  test('does not move when the app starts', async () => {
    const { newApp } = await startBothPhones();

    expect(readPurchase(newApp)).toMatchObject({ status: 'owned', isGranted: false });
  });

  test('does not move when the driver tries to buy it again', async () => {
    const { newApp } = await startBothPhones();

    await newApp.store.dispatch(buySubscription('monthly'));

    expect(readPurchase(newApp)).toMatchObject({ status: 'owned', isGranted: false });
  });

  test('moves on Restore, which ends access on the previous phone', async () => {
    const { oldApp, newApp } = await startBothPhones();

    await newApp.store.dispatch(restoreSubscription());
    await skipTime(oldApp, 6 * HOUR_MS);

    expect([readAccess(oldApp).state, readAccess(newApp).state]).toEqual(['revoked', 'active']);
  });

  test('is not taken back by a phone whose store cache lacks the acknowledgement', async () => {
    const { oldApp, newApp } = await startBothPhones();
    await newApp.store.dispatch(restoreSubscription());
    oldApp.services.backend.storeAccount.purchases = oldApp.services.billing
      .listPurchases()
      .map(purchase => ({ ...purchase, isAcknowledged: false }));

    expect(readAccess(await restartApp(oldApp)).state).toBe('revoked');
  });
});
