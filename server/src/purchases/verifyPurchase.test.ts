import { auth } from '@googleapis/androidpublisher';
import { describe, expect } from 'vitest';
import { PURCHASE_TOKEN } from '../../test/createApiClient.js';
import { test } from '../../test/fixtures.js';

describe('a purchase that Google reports', () => {
  test.for(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'as %s gives access until its expiry',
    async (state, { api, googlePlay }) => {
      googlePlay.addPurchase(PURCHASE_TOKEN, { subscriptionState: `SUBSCRIPTION_STATE_${state}` });

      const response = await api.verifyPurchase();

      expect(response).toMatchObject({
        status: 200,
        body: { kind: 'subscription', state: 'active', expiresAt: '2030-02-01T00:00:00.000Z' },
      });
    },
  );

  test.for([
    { state: 'PENDING', reason: 'payment_pending' },
    { state: 'ON_HOLD', reason: 'subscription_inactive' },
    { state: 'PAUSED', reason: 'subscription_inactive' },
    { state: 'EXPIRED', reason: 'subscription_inactive' },
    { state: 'PENDING_PURCHASE_CANCELED', reason: 'subscription_inactive' },
    { state: 'UNSPECIFIED', reason: 'subscription_inactive' },
  ])('as $state is refused as $reason', async ({ state, reason }, { api, googlePlay }) => {
    googlePlay.addPurchase(PURCHASE_TOKEN, { subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    expect(await api.verifyPurchase()).toMatchObject({ status: 422, body: { reason } });
  });

  test.for([
    { productId: 'monthly', expiryTime: '2030-01-01T00:00:00Z', reason: 'subscription_inactive' },
    { productId: 'yearly', expiryTime: '2031-01-01T00:00:00Z', reason: 'invalid_purchase' },
  ])(
    'for $productId until $expiryTime is refused as $reason',
    async ({ reason, ...lineItem }, { api, googlePlay }) => {
      googlePlay.addPurchase(PURCHASE_TOKEN, { lineItems: [lineItem] });

      expect((await api.verifyPurchase()).body).toEqual({ reason });
    },
  );

  test('with several line items lasts until the latest expiry', async ({ api, googlePlay }) => {
    googlePlay.addPurchase(PURCHASE_TOKEN, {
      lineItems: [
        { productId: 'monthly' },
        { productId: 'monthly', expiryTime: '2030-01-05T00:00:00Z' },
        { productId: 'quarterly', expiryTime: '2030-04-05T10:20:30.123456789Z' },
      ],
    });

    const response = await api.verifyPurchase();

    expect(response.body).toMatchObject({ expiresAt: '2030-04-05T10:20:30.123Z' });
  });
});

describe('a failed call to Google', () => {
  test.for([
    { googleStatus: 400, reason: 'invalid_purchase' },
    { googleStatus: 404, reason: 'invalid_purchase' },
    { googleStatus: 410, reason: 'subscription_inactive' },
  ])('with $googleStatus means $reason', async ({ googleStatus, reason }, { api, googlePlay }) => {
    googlePlay.failureStatuses.set('get', googleStatus);

    expect((await api.verifyPurchase()).body).toEqual({ reason });
  });

  test.for([401, 403, 429, 500, 503])('with %i gives 503', async (status, { api, googlePlay }) => {
    googlePlay.failureStatuses.set('get', status);

    expect(await api.verifyPurchase()).toMatchObject({
      status: 503,
      body: { error: 'unavailable', message: 'The store is unavailable' },
    });
  });

  test('with a body that is not a subscription gives 503', async ({ api, googlePlay }) => {
    googlePlay.addPurchase(PURCHASE_TOKEN, { subscriptionState: undefined });

    expect((await api.verifyPurchase()).status).toBe(503);
  });

  test('is not retried', async ({ api, googlePlay }) => {
    googlePlay.failureStatuses.set('get', 500);

    await api.verifyPurchase();

    expect(googlePlay.getCallCount).toBe(1);
  });

  test('by timeout gives 503', async ({ startInstance, googlePlay }) => {
    const api = await startInstance({
      purchaseVerifier: googlePlay.createVerifier({ timeoutMs: 100 }),
    });
    void googlePlay.pauseNextCall('get');

    expect((await api.verifyPurchase()).status).toBe(503);
  });

  test('by an access token timeout gives 503', async ({ startInstance, googlePlay }) => {
    const authClient = new auth.OAuth2();
    authClient.refreshHandler = () => new Promise(() => undefined);
    const api = await startInstance({
      purchaseVerifier: googlePlay.createVerifier({ authClient, timeoutMs: 100 }),
    });

    expect((await api.verifyPurchase()).status).toBe(503);
  });

  test('by a 400 for the access token gives 503', async ({ startInstance, googlePlay }) => {
    const authClient = new auth.OAuth2({
      endpoints: { oauth2TokenUrl: `${googlePlay.url}/token` },
    });
    authClient.setCredentials({ refresh_token: 'revoked-credential' });
    const api = await startInstance({
      purchaseVerifier: googlePlay.createVerifier({ authClient }),
    });

    expect((await api.verifyPurchase()).status).toBe(503);
  });
});
