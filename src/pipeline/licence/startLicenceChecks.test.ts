import { addServerGrant } from '../../../dev/server/addServerGrant';
import type { FakeServices } from '../../../dev/services/createFakeServices';
import { listRecordedOffers, startHeadlessApp } from '../../../dev/startHeadlessApp';
import {
  countRequests,
  MONTH_KEY,
  readAccess,
  setOnline,
  skipTime,
  startAppWithKey,
  startSubscribedApp,
} from '../../../test/helpers/licenceActions';
import { sendOffer } from '../../../test/helpers/offerActions';
import { createTestServices, restartApp } from '../../../test/helpers/startTestApp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';

jest.useFakeTimers();

test('the check at start finds the licence of a reinstalled app', async () => {
  const services = createTestServices();
  addServerGrant(services, { kind: 'key', credential: MONTH_KEY, remainingMs: 12 * DAY_MS });

  const app = await startHeadlessApp(services);

  expect(readAccess(app)).toMatchObject({ state: 'active', remainingMs: 12 * DAY_MS });
});

test('an offer does not wait for the check at start', async () => {
  const previousApp = await startAppWithKey();
  previousApp.services.server.mode = 'slow';
  const app = await restartApp(previousApp);

  await sendOffer(app);

  expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'accepted' }]);
});

test.each([
  [359, 1],
  [360, 2],
  [720, 3],
])('after %d minutes the licence has been checked %d times', async (minuteCount, checkCount) => {
  const app = await startAppWithKey();

  await app.services.clock.advanceTime(minuteCount * MINUTE_MS);

  expect(countRequests(app, 'GET /licence')).toBe(checkCount);
});

test('setting the clock back does not delay the next check', async () => {
  const app = await startAppWithKey();

  app.services.clock.shiftWallTime(-DAY_MS);
  await skipTime(app, 6 * HOUR_MS);

  expect(countRequests(app, 'GET /licence')).toBe(2);
});

test('a failed check is repeated every 15 minutes', async () => {
  const services = createTestServices();
  services.server.mode = 'down';
  const app = await startHeadlessApp(services);

  await services.clock.advanceTime(44 * MINUTE_MS);

  expect(countRequests(app, 'GET /licence')).toBe(3);
});

test('a revoked key stops accepting at the next check', async () => {
  const app = await startAppWithKey();
  app.services.server.revokeKey(MONTH_KEY);
  await skipTime(app, 6 * HOUR_MS);

  await sendOffer(app);

  expect(listRecordedOffers(app)).toMatchObject([{ reason: 'no_licence' }]);
});

test('the check at expiresAt ends access without a grace period', async () => {
  const app = await startAppWithKey();
  await skipTime(app, 30 * DAY_MS - MINUTE_MS);

  await app.services.clock.advanceTime(MINUTE_MS);

  expect(readAccess(app).state).toBe('expired');
});

test('the check at expiresAt finds a renewal', async () => {
  const app = await startSubscribedApp();
  await skipTime(app, 30 * DAY_MS - MINUTE_MS);
  app.services.server.renewSubscriptions(30 * DAY_MS);

  await app.services.clock.advanceTime(MINUTE_MS);

  expect(readAccess(app)).toMatchObject({ state: 'active', remainingMs: 30 * DAY_MS });
});

test('a renewal that the store records after expiresAt is found within 5 minutes', async () => {
  const app = await startSubscribedApp();
  await skipTime(app, 30 * DAY_MS);
  app.services.server.renewSubscriptions(30 * DAY_MS);

  await app.services.clock.advanceTime(5 * MINUTE_MS);

  expect(readAccess(app).state).toBe('active');
});

test('reconnecting ends the grace period of an expired licence', async () => {
  const app = await startAppWithKey();
  await setOnline(app, false);
  await skipTime(app, 30 * DAY_MS + HOUR_MS);

  await setOnline(app, true);

  expect(readAccess(app).state).toBe('expired');
});

test.each<[string, (services: FakeServices) => unknown]>([
  ['a timeout', ({ server }) => (server.mode = 'slow')],
  ['status 429', ({ server }) => (server.mode = 'rate_limited')],
  ['status 503', ({ server }) => (server.mode = 'down')],
  ['a Wi-Fi login page', ({ network }) => (network.hasCaptivePortal = true)],
  ['kind none', ({ backend }) => (backend.grants = [])],
])('%s keeps the cached licence and its grace period', async (_description, changeServices) => {
  const app = await startAppWithKey();
  changeServices(app.services);

  await skipTime(app, 30 * DAY_MS);
  await app.services.clock.advanceTime(MINUTE_MS);

  expect(readAccess(app)).toMatchObject({ state: 'grace', isGranted: true });
});
