import { describe, expect } from 'vitest';
import { DEVICE_ID, OTHER_DEVICE_ID } from '../../test/createApiClient.js';
import { test } from '../../test/fixtures.js';

test.beforeEach(({ googlePlay }) => {
  googlePlay.addPurchase('original');
  googlePlay.addPurchase('successor', {
    linkedPurchaseToken: 'original',
    lineItems: [{ productId: 'quarterly', expiryTime: '2030-01-20T00:00:00Z' }],
  });
});

describe('with the original purchase on a device', () => {
  test.beforeEach(async ({ api }) => {
    await api.verifyPurchase('original', DEVICE_ID);
  });

  test('a restore gives another device access', async ({ api }) => {
    const response = await api.verifyPurchase('original', OTHER_DEVICE_ID);

    expect(response.body).toMatchObject({ kind: 'subscription', state: 'active' });
  });

  test.for(['original', 'successor'])(
    'verifying the %s on another device revokes the first',
    async (purchaseToken, { api }) => {
      await api.verifyPurchase(purchaseToken, OTHER_DEVICE_ID);

      const response = await api.getLicence(DEVICE_ID);
      expect(response.body).toMatchObject({ kind: 'subscription', state: 'revoked' });
    },
  );

  test('a second restore moves the purchase back', async ({ api }) => {
    await api.verifyPurchase('original', OTHER_DEVICE_ID);

    const response = await api.verifyPurchase('original', DEVICE_ID);

    expect(response.body).toMatchObject({ state: 'active' });
  });

  test("the successor's expiry replaces a later original one", async ({ api }) => {
    const response = await api.verifyPurchase('successor', DEVICE_ID);

    expect(response.body).toMatchObject({ state: 'active', expiresAt: '2030-01-20T00:00:00.000Z' });
  });

  test('a pending successor leaves the original active', async ({ api, googlePlay }) => {
    googlePlay.updatePurchase('successor', { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });

    await api.verifyPurchase('successor', DEVICE_ID);

    expect((await api.getLicence(DEVICE_ID)).body).toMatchObject({ state: 'active' });
  });
});

test('a superseded purchase is refused even if it was never recorded', async ({ api }) => {
  await api.verifyPurchase('successor', DEVICE_ID);

  const response = await api.verifyPurchase('original', OTHER_DEVICE_ID);

  expect(response.body).toEqual({ reason: 'subscription_inactive' });
});
