import { screen } from '@testing-library/react-native';
import type { DriverProfile } from '../../../dev/demo/installDriver';
import { createOffer } from '../../../test/helpers/createOffer';
import { sendOffer } from '../../../test/helpers/offerActions';
import { actAndFlush, pressControl, renderDriverApp } from '../../../test/helpers/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';

test('explains what to do on the first day', async () => {
  await renderDriverApp();

  expect(screen.getByText('No offers yet')).toBeOnTheScreen();
});

test("adds a new offer to today's fares", async () => {
  const app = await renderDriverApp();

  await actAndFlush(() => sendOffer(app));

  expect(screen.getByLabelText('Accepted fares today: 3.450 JOD')).toBeOnTheScreen();
});

test('lists a new offer among the latest offers', async () => {
  const app = await renderDriverApp();

  await actAndFlush(() => sendOffer(app));

  expect(screen.getByText('12:00 · Accepted')).toBeOnTheScreen();
});

test('starts a new day at midnight', async () => {
  const { services } = await renderDriverApp({ offers: [createOffer()] });
  services.clock.simulateDeepSleep(12 * HOUR_MS - MINUTE_MS);

  await actAndFlush(() => services.clock.advanceTime(MINUTE_MS));

  expect(screen.getByLabelText('Offers: 0')).toBeOnTheScreen();
  expect(screen.getByText('9 Jan · Accepted')).toBeOnTheScreen();
});

test('shows the rule in force', async () => {
  await renderDriverApp({ rule: { fareMode: 'range', maxFare: 8 } });

  expect(screen.getByText('2 to 8 JOD')).toBeOnTheScreen();
  expect(screen.getByText('Up to 5 min')).toBeOnTheScreen();
});

test('pauses with the master switch', async () => {
  const { store } = await renderDriverApp();

  await pressControl('switch', 'Auto-accept');

  expect(store.getState().settings.running).toBe(false);
});

test.each<[string, DriverProfile['licence']]>([
  ['30 days left', {}],
  ['40 min left', { kind: 'trial', remainingMs: 40 * MINUTE_MS }],
  ['Subscribed', { kind: 'subscription' }],
  ['Renew now', { remainingMs: -HOUR_MS }],
  ['Expired', { state: 'expired' }],
  ['Revoked', { state: 'revoked' }],
])('shows the licence as "%s"', async (expectedLabel, licence) => {
  await renderDriverApp({ licence });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('keeps running while it shows that the phone is offline', async () => {
  const { services } = await renderDriverApp();

  await actAndFlush(() => services.network.setOnline(false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Running')).toBeOnTheScreen();
});

test.each([
  [/Abdali Boulevard/, 'Tapped in 24 ms'],
  [/See all/, 'Kept on this phone for 90 days.'],
  [/Fare: From 2 JOD/, 'Accept this fare or more'],
  [/Settings/, 'Clear history'],
])('%s leads to "%s"', async (name, expectedText) => {
  await renderDriverApp({ offers: [createOffer()] });

  await pressControl('button', name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
