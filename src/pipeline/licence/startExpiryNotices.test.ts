import { addServerGrant } from '../../../dev/server/addServerGrant';
import { createRestartedServices } from '../../../dev/services/createRestartedServices';
import { startHeadlessApp, type HeadlessApp } from '../../../dev/startHeadlessApp';
import {
  MONTH_KEY,
  PHONE_NUMBER,
  setOnline,
  skipTime,
  startAppWithKey,
  startSubscribedApp,
  startUnlicensedApp,
} from '../../../test/helpers/licenceActions';
import { createTestServices, restartApp, startTestApp } from '../../../test/helpers/startTestApp';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { activateKey, startTrial } from '../../redux/licenceThunks';

jest.useFakeTimers();

function readNotice({ services }: HeadlessApp) {
  return services.notifications.alerts.get('access');
}

test('the warning a day before the end gives the end time and opens Access', async () => {
  const app = await startAppWithKey();

  await skipTime(app, 29 * DAY_MS);

  expect(readNotice(app)).toEqual({
    title: 'Your access ends within a day',
    body: 'Accepting stops on 8 Feb at 12:00. Tap to renew.',
    buttons: [],
    target: { screen: 'access' },
  });
});

test.each([
  [25, undefined],
  [1, 'Your access ends at 12:00'],
  [0, 'Laqta stopped accepting offers'],
])('with %d h of a key left, the notice is %s', async (remainingHours, expectedTitle) => {
  const app = await startAppWithKey();

  await skipTime(app, 30 * DAY_MS - remainingHours * HOUR_MS);

  expect(readNotice(app)?.title).toBe(expectedTitle);
});

test.each([
  [23, undefined],
  [24, 'Laqta stopped accepting offers'],
])('offline and %d h after expiry, the notice is %s', async (hourCount, expectedTitle) => {
  const app = await startAppWithKey();
  await setOnline(app, false);

  await skipTime(app, 30 * DAY_MS + hourCount * HOUR_MS);

  expect(readNotice(app)?.title).toBe(expectedTitle);
});

test.each([
  [22, undefined],
  [23, 'Your access ends at 12:00'],
])('%d h into a trial, the notice is %s', async (hourCount, expectedTitle) => {
  const app = await startUnlicensedApp();
  await app.store.dispatch(startTrial(PHONE_NUMBER));

  await skipTime(app, hourCount * HOUR_MS);

  expect(readNotice(app)?.title).toBe(expectedTitle);
});

test('a revocation is notified', async () => {
  const app = await startAppWithKey();
  app.services.server.revokeKey(MONTH_KEY);

  await skipTime(app, 6 * HOUR_MS);

  expect(readNotice(app)?.title).toBe('Laqta stopped accepting offers');
});

test('a renewing subscription gets no warning', async () => {
  const app = await startSubscribedApp();

  await skipTime(app, 30 * DAY_MS - HOUR_MS);

  expect(readNotice(app)).toBeUndefined();
});

test('a subscription that was cancelled outside the app gets a warning', async () => {
  const app = await startSubscribedApp();
  app.services.billing.cancelRenewals();

  await skipTime(app, 29 * DAY_MS);

  expect(readNotice(app)?.title).toBe('Your access ends within a day');
});

test('new access withdraws the notice', async () => {
  const app = await startAppWithKey();
  await skipTime(app, 30 * DAY_MS);

  await app.store.dispatch(activateKey(app.services.server.issueKey(30)));

  expect(readNotice(app)).toBeUndefined();
});

test('a restart does not repeat a notice', async () => {
  const app = await startAppWithKey();
  await skipTime(app, 29 * DAY_MS);

  expect(readNotice(await restartApp(app))).toBeUndefined();
});

test('a subscription that renewed while the app was not running causes no notice', async () => {
  const services = createRestartedServices((await startSubscribedApp()).services);
  services.clock.simulateDeepSleep(35 * DAY_MS);
  services.server.renewSubscriptions(30 * DAY_MS);
  const showAlert = jest.spyOn(services.notifications, 'showAlert');

  await startHeadlessApp(services);

  expect(showAlert).not.toHaveBeenCalled();
});

test('a reinstall does not notify a trial that ended before it', async () => {
  const services = createTestServices();
  addServerGrant(services, { kind: 'trial', credential: PHONE_NUMBER, remainingMs: -DAY_MS });

  expect(readNotice(await startHeadlessApp(services))).toBeUndefined();
});

test('a notice is in the language of the interface', async () => {
  const app = await startTestApp({
    settings: { language: 'ar' },
    licence: { remainingMs: HOUR_MS },
  });

  expect(readNotice(app)?.title).toBe('ينتهي ترخيصك الساعة 13:00');
});
