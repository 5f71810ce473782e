import { expect, test } from 'vitest';
import { formatFakePurchaseToken } from './fakePurchaseToken.js';
import { fakePurchaseVerifier } from './fakePurchaseVerifier.js';

test.for([
  { productId: 'monthly', expiryTime: new Date('2030-01-31T00:00:00Z') },
  { productId: 'quarterly', expiryTime: new Date('2030-04-01T00:00:00Z') },
] as const)('an active $productId token lasts until $expiryTime', async expected => {
  const token = formatFakePurchaseToken({
    state: 'active',
    productId: expected.productId,
    purchaseTimeMs: Date.parse('2030-01-01T00:00:00Z'),
    nonce: 'a1',
  });

  expect(await fakePurchaseVerifier.getSubscription(token)).toMatchObject(expected);
});

test.for([
  { token: 'fake.pending.monthly.1000.a1', status: 'pending' },
  { token: 'fake.expired.monthly.1000.a1', status: 'expired' },
  { token: 'fake.paused.monthly.1000.a1', status: 'invalid' },
  { token: 'fake.active.yearly.1000.a1', status: 'invalid' },
  { token: 'fake.active.monthly.today.a1', status: 'invalid' },
  { token: 'fake.active.monthly.1000', status: 'invalid' },
  { token: 'token', status: 'invalid' },
])('$token is $status', async ({ token, status }) => {
  expect(await fakePurchaseVerifier.getSubscription(token)).toEqual({ status });
});
