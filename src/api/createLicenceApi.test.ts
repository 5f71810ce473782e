import { devConfig } from '../../dev/devConfig';
import type { FakeServices } from '../../dev/services/createFakeServices';
import { MONTH_KEY, PHONE_NUMBER, startUnlicensedApp } from '../../test/helpers/licenceActions';
import { sendOffer } from '../../test/helpers/offerActions';
import { createTestServices } from '../../test/helpers/startTestApp';
import { activateKey, startTrial } from '../redux/licenceThunks';
import { buySubscription } from '../redux/purchaseThunks';
import { createLicenceApi } from './createLicenceApi';

jest.useFakeTimers();

test('the app sends exactly these fields, and nothing for an offer', async () => {
  const app = await startUnlicensedApp();

  await app.store.dispatch(startTrial(PHONE_NUMBER));
  await app.store.dispatch(activateKey(MONTH_KEY));
  await app.store.dispatch(buySubscription('quarterly'));
  await sendOffer(app);

  const deviceId = '5f2b8c1e-7a34-3d90-8b6f-2c41e9d07a55';
  const commonHeaders = { Accept: 'application/json, text/plain, */*', 'X-App-Version': '1.0.0' };
  const headers = { ...commonHeaders, 'Content-Type': 'application/json' };
  const purchaseToken = 'fake.active.quarterly.1799485200000.0';
  expect(app.services.network.requests).toEqual([
    { route: 'GET /licence', headers: { ...commonHeaders, 'X-Device-Id': deviceId } },
    { route: 'POST /trial', headers, body: { phone: '+962790000001', deviceId } },
    { route: 'POST /keys/activate', headers, body: { key: 'DEM0-DAYS-0000-0030', deviceId } },
    {
      route: 'POST /purchases/verify',
      headers,
      body: { purchaseToken, productId: 'quarterly', deviceId },
    },
  ]);
});

test.each([
  [9999, []],
  [10_000, [{ failure: 'unreachable' }]],
])('after %d ms without a response, the results are %j', async (durationMs, expectedResults) => {
  const services = createTestServices();
  services.server.mode = 'slow';
  const results: unknown[] = [];

  void createLicenceApi(services, devConfig.serverUrl)
    .getLicence()
    .then(result => results.push(result));
  await services.clock.advanceTime(durationMs);

  expect(results).toEqual(expectedResults);
});

test.each<[string, string, (services: FakeServices) => unknown]>([
  ['no network', 'unreachable', ({ network }) => network.setOnline(false)],
  ['a Wi-Fi login page', 'unreachable', ({ network }) => (network.hasCaptivePortal = true)],
  ['status 503', 'unreachable', ({ server }) => (server.mode = 'down')],
  ['status 429', 'rate_limited', ({ server }) => (server.mode = 'rate_limited')],
  ['a refusal', 'number_used', ({ server }) => (server.mode = 'refuse')],
])('reports %s as %s', async (_description, failure, changeServices) => {
  const services = createTestServices();
  changeServices(services);

  const result = await createLicenceApi(services, devConfig.serverUrl).startTrial(PHONE_NUMBER);

  expect(result).toEqual({ failure });
});
