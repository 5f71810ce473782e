import { describe, expect } from 'vitest';
import { PURCHASE_TOKEN } from '../../test/createApiClient.js';
import { test } from '../../test/fixtures.js';
import { startDatabaseProxy } from '../../test/startDatabaseProxy.js';
import { purchaseRecords } from '../database/schema.js';

test.beforeEach(({ googlePlay }) => {
  googlePlay.addPurchase(PURCHASE_TOKEN);
});

test("acknowledges Google's product, not the one in the request", async ({ api, googlePlay }) => {
  googlePlay.updatePurchase(PURCHASE_TOKEN, {
    lineItems: [{ productId: 'quarterly', expiryTime: '2030-04-01T00:00:00Z' }],
  });

  await api.verifyPurchase();

  expect(googlePlay.acknowledgements).toEqual([
    { purchaseToken: PURCHASE_TOKEN, productId: 'quarterly' },
  ]);
});

test('does not acknowledge a purchase twice', async ({ api, googlePlay }) => {
  await api.verifyPurchase();

  await api.verifyPurchase();

  expect(googlePlay.acknowledgements).toHaveLength(1);
});

test('does not acknowledge a pending purchase', async ({ api, googlePlay }) => {
  googlePlay.updatePurchase(PURCHASE_TOKEN, { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });

  await api.verifyPurchase();

  expect(googlePlay.acknowledgements).toEqual([]);
});

test('commits the record before it acknowledges', async ({ api, googlePlay, database }) => {
  const recordCountAtCall = googlePlay
    .pauseNextCall('acknowledge')
    .then(resumeCall => database.$count(purchaseRecords).finally(resumeCall));

  await api.verifyPurchase();

  expect(await recordCountAtCall).toBe(1);
});

test('does not acknowledge a purchase that it failed to record', async ({
  startInstance,
  googlePlay,
  migratedDatabase,
}) => {
  const proxy = await startDatabaseProxy(migratedDatabase.url);
  const api = await startInstance({ databaseUrl: proxy.url });
  void googlePlay.pauseNextCall('get').then(resumeCall => {
    proxy.disconnect();
    resumeCall();
  });

  await api.verifyPurchase().expect(503);

  expect(googlePlay.acknowledgements).toEqual([]);
});

test('a failed acknowledgement still grants access', async ({ api, googlePlay }) => {
  googlePlay.failureStatuses.set('acknowledge', 500);

  const response = await api.verifyPurchase();

  expect(response.body).toMatchObject({ kind: 'subscription', state: 'active' });
});

describe('a failed acknowledgement is retried', () => {
  test.for(['getLicence', 'verifyPurchase'] as const)(
    'by %s',
    async (call, { api, googlePlay }) => {
      googlePlay.failureStatuses.set('acknowledge', 500);
      await api.verifyPurchase();
      googlePlay.failureStatuses.clear();

      await api[call]();

      expect(googlePlay.acknowledgements).toHaveLength(1);
    },
  );
});
