import { DeviceEventEmitter } from 'react-native';
import { createBillingService } from './createBillingService';
import type { PlayProduct, PlayPurchase, PlayStatus } from './specs/NativeBilling';

const MONTHLY = { productId: 'monthly', priceMicros: 5_000_000, currencyCode: 'JOD' };
const QUARTERLY = { productId: 'quarterly', priceMicros: 12_000_000, currencyCode: 'JOD' };
const PURCHASE: PlayPurchase = {
  purchaseToken: 'token',
  productId: 'monthly',
  state: 'purchased',
  isAcknowledged: false,
  isAutoRenewing: true,
};
const UNKNOWN_PURCHASE = { ...PURCHASE, productId: 'yearly' };

function setUpService(response: {
  status?: PlayStatus;
  products?: PlayProduct[];
  purchases?: PlayPurchase[];
}) {
  const getResponse = () =>
    Promise.resolve({ status: 'success' as const, products: [], purchases: [], ...response });
  return createBillingService({
    connect: jest.fn(),
    queryProducts: getResponse,
    queryPurchases: getResponse,
    launchPurchase: getResponse,
  });
}

test('lists the monthly product first', async () => {
  const service = setUpService({ products: [QUARTERLY, MONTHLY] });

  expect(await service.getProducts()).toEqual({
    status: 'success',
    products: [MONTHLY, QUARTERLY],
  });
});

test('reports an empty product list as an error', async () => {
  expect(await setUpService({ products: [] }).getProducts()).toEqual({ status: 'error' });
});

test.each([
  ['getProducts', 'unavailable', 'unavailable'],
  ['getProducts', 'cancelled', 'error'],
  ['restore', 'unavailable', 'unavailable'],
  ['restore', 'error', 'error'],
] as const)('%s maps the status %s to %s', async (method, status, expected) => {
  expect(await setUpService({ status })[method]()).toEqual({ status: expected });
});

test('returns a paid purchase', async () => {
  const service = setUpService({ purchases: [PURCHASE] });

  expect(await service.purchase('monthly')).toEqual({ status: 'success', purchase: PURCHASE });
});

test('returns no token for a pending payment', async () => {
  const service = setUpService({ purchases: [{ ...PURCHASE, state: 'pending' }] });

  expect(await service.purchase('monthly')).toEqual({ status: 'pending' });
});

test('reports a successful flow without a purchase as an error', async () => {
  expect(await setUpService({ purchases: [] }).purchase('monthly')).toEqual({ status: 'error' });
});

test.each(['cancelled', 'already_owned', 'unavailable', 'error'] as const)(
  'reports a purchase that ended as %s',
  async status => {
    expect(await setUpService({ status }).purchase('monthly')).toEqual({ status });
  },
);

test('restores only known products', async () => {
  const service = setUpService({ purchases: [UNKNOWN_PURCHASE, PURCHASE] });

  expect(await service.restore()).toEqual({ status: 'success', purchases: [PURCHASE] });
});

test.each([
  ['forwards the update of a known product', PURCHASE, [[PURCHASE]]],
  ['ignores the update of an unknown product', UNKNOWN_PURCHASE, []],
])('%s', (_name, purchase, expectedCalls) => {
  const listener = jest.fn();
  setUpService({}).onPurchaseUpdate(listener);

  DeviceEventEmitter.emit('LaqtaPurchaseUpdate', purchase);

  expect(listener.mock.calls).toEqual(expectedCalls);
});
