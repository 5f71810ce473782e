import { describe, expect } from 'vitest';
import { PURCHASE_TOKEN } from '../../test/createApiClient.js';
import { test } from '../../test/fixtures.js';

const RECHECK_TIME = '2030-01-01T07:00:00.000Z';
const EXPIRY_TIME = '2030-02-01T00:00:00.000Z';
const OUTAGE_STATUSES = [401, 403, 429, 500, 503];
const RENEWAL = {
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  lineItems: [{ productId: 'monthly', expiryTime: '2030-03-01T00:00:00Z' }],
};
const REFUND = {
  subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
  lineItems: [{ productId: 'monthly', expiryTime: '2030-01-01T03:00:00Z' }],
};

test.beforeEach(async ({ api, googlePlay }) => {
  googlePlay.addPurchase(PURCHASE_TOKEN);
  await api.verifyPurchase();
  googlePlay.getCallCount = 0;
});

test.for([
  { time: '2030-01-01T06:00:00.000Z', callCount: 0 },
  { time: '2030-01-01T06:00:00.001Z', callCount: 1 },
])(
  'a licence check at $time makes $callCount calls to Google',
  async ({ time, callCount }, { api, googlePlay, clock }) => {
    clock.setTime(time);

    await api.getLicence();

    expect(googlePlay.getCallCount).toBe(callCount);
  },
);

test('a recheck restarts the six-hour interval', async ({ api, googlePlay, clock }) => {
  clock.setTime(RECHECK_TIME);
  await api.getLicence();

  await api.getLicence();

  expect(googlePlay.getCallCount).toBe(1);
});

test('a renewal is found at the expiry, even just after a check', async ({
  api,
  googlePlay,
  clock,
}) => {
  clock.setTime('2030-01-31T23:59:00Z');
  await api.getLicence();
  googlePlay.updatePurchase(PURCHASE_TOKEN, RENEWAL);
  clock.setTime(EXPIRY_TIME);

  const response = await api.getLicence();

  expect(response.body).toMatchObject({ state: 'active', expiresAt: '2030-03-01T00:00:00.000Z' });
});

test.for([
  { time: '2030-01-31T23:59:59Z', state: 'active' },
  { time: EXPIRY_TIME, state: 'expired' },
])(
  'a cancelled subscription is $state at $time',
  async ({ time, state }, { api, googlePlay, clock }) => {
    googlePlay.updatePurchase(PURCHASE_TOKEN, { subscriptionState: 'SUBSCRIPTION_STATE_CANCELED' });
    clock.setTime(time);

    const response = await api.getLicence();

    expect(response.body).toMatchObject({ state, expiresAt: EXPIRY_TIME });
  },
);

test('a refund ends access at the next recheck', async ({ api, googlePlay, clock }) => {
  googlePlay.updatePurchase(PURCHASE_TOKEN, REFUND);
  clock.setTime(RECHECK_TIME);

  const response = await api.getLicence();

  expect(response.body).toMatchObject({ state: 'expired', expiresAt: RECHECK_TIME });
});

test('a refund that a restore discovers ends access at once', async ({ api, googlePlay }) => {
  googlePlay.updatePurchase(PURCHASE_TOKEN, REFUND);

  await api.verifyPurchase();

  expect((await api.getLicence()).body).toMatchObject({ state: 'expired' });
});

test('a delayed response from before a refund does not undo it', async ({
  api,
  googlePlay,
  clock,
}) => {
  clock.setTime(RECHECK_TIME);
  void googlePlay.pauseNextCall('get').then(async resumeCall => {
    googlePlay.updatePurchase(PURCHASE_TOKEN, REFUND);
    clock.setTime('2030-01-01T07:00:01Z');
    await api.getLicence();
    resumeCall();
  });

  const response = await api.getLicence();

  expect(response.body).toMatchObject({ state: 'expired' });
});

test.for([400, 404, 410])(
  'a %i from Google ends access',
  async (status, { api, googlePlay, clock }) => {
    googlePlay.failureStatuses.set('get', status);
    clock.setTime(RECHECK_TIME);

    expect((await api.getLicence()).body).toMatchObject({ kind: 'subscription', state: 'expired' });
  },
);

test('a finally expired purchase is not checked again', async ({ api, googlePlay, clock }) => {
  googlePlay.updatePurchase(PURCHASE_TOKEN, { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
  clock.setTime(EXPIRY_TIME);
  await api.getLicence();
  clock.setTime('2030-06-01T00:00:00Z');

  await api.getLicence();

  expect(googlePlay.getCallCount).toBe(1);
});

test('access returns when an account hold ends', async ({ api, googlePlay, clock }) => {
  googlePlay.updatePurchase(PURCHASE_TOKEN, { subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD' });
  clock.setTime(EXPIRY_TIME);
  await api.getLicence();
  googlePlay.updatePurchase(PURCHASE_TOKEN, RENEWAL);

  expect((await api.getLicence()).body).toMatchObject({ state: 'active' });
});

describe('a Google outage', () => {
  test.for(OUTAGE_STATUSES)(
    'with status %i keeps access until the stored expiry',
    async (status, { api, googlePlay, clock }) => {
      googlePlay.failureStatuses.set('get', status);
      clock.setTime(RECHECK_TIME);

      const response = await api.getLicence();

      expect(response.body).toMatchObject({ state: 'active', expiresAt: EXPIRY_TIME });
    },
  );

  test.for(OUTAGE_STATUSES)(
    'with status %i at the renewal gives 503, not a signed expiry',
    async (status, { api, googlePlay, clock }) => {
      googlePlay.failureStatuses.set('get', status);
      clock.setTime(EXPIRY_TIME);

      expect((await api.getLicence()).status).toBe(503);
    },
  );

  test('does not prevent the activation of a key', async ({ api, keys, googlePlay, clock }) => {
    googlePlay.failureStatuses.set('get', 503);
    clock.setTime(EXPIRY_TIME);

    const response = await api.activateKey(await keys.issueKey());

    expect(response.body).toMatchObject({ kind: 'key', state: 'active' });
  });
});
