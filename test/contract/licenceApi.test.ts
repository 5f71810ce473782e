import { randomUUID } from 'node:crypto';
import { devConfig } from '../../dev/devConfig';
import { formatFakePurchaseToken, type FakePurchase } from '../../server/dev/fakePurchaseToken';
import { createLicenceApi, type ApiResult } from '../../src/api/createLicenceApi';
import { verifyLicenceToken } from '../../src/domain/licence/verifyLicenceToken';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/domain/time';
import { startInMemoryServer, startRealServer, type ContractServer } from './contractServers';

function createPurchase(details: Partial<FakePurchase> = {}) {
  const purchaseToken = formatFakePurchaseToken({
    state: 'active',
    productId: 'monthly',
    purchaseTimeMs: Date.now(),
    nonce: randomUUID(),
    ...details,
  });
  return { purchaseToken, productId: 'monthly' } as const;
}

describe.each([
  ['the in-memory server', startInMemoryServer],
  ['the real server', startRealServer],
])('%s', (_name, startServer) => {
  let server: ContractServer;

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(async () => {
    await server.stop?.();
  });

  function createPhone(deviceId: string = randomUUID()) {
    const services = server.createServices();
    services.device.deviceId = deviceId;

    /** The token's verified claims, with the time left to the nearest hour. */
    function readLicence(result: ApiResult<string>) {
      const token = 'token' in result ? result.token : '';
      const claims = verifyLicenceToken(token, devConfig.licencePublicKey, deviceId);
      if (!claims) return result;
      const { kind, state, expiresAt, iat } = claims;
      const remainingMs = expiresAt === null ? null : Date.parse(expiresAt) - iat * SECOND_MS;
      return { kind, state, dayCount: remainingMs && Math.round(remainingMs / HOUR_MS) / 24 };
    }

    return { api: createLicenceApi(services, server.url), billing: services.billing, readLicence };
  }

  test('gives an unknown device kind none', async () => {
    const { api, readLicence } = createPhone();

    const result = await api.getLicence();

    expect(readLicence(result)).toEqual({ kind: 'none', state: 'expired', dayCount: null });
  });

  test('gives no token for a malformed device ID', async () => {
    const result = await createPhone('not-a-uuid').api.startTrial('+962790000009');

    expect(result).toEqual({ failure: 'unreachable' });
  });

  describe('a trial', () => {
    test.each(['+962770000001', '+966500000001'])('for %s lasts a day', async phone => {
      const { api, readLicence } = createPhone();

      const result = await api.startTrial(phone);

      expect(readLicence(result)).toEqual({ kind: 'trial', state: 'active', dayCount: 1 });
    });

    test.each(['0790000002', '+962760000002', '+971500000002'])(
      'is refused for %s',
      async phone => {
        expect(await createPhone().api.startTrial(phone)).toEqual({ failure: 'invalid_number' });
      },
    );

    test('is refused for a number that another device used', async () => {
      await createPhone().api.startTrial('+962790000003');

      const result = await createPhone().api.startTrial('+962790000003');

      expect(result).toEqual({ failure: 'number_used' });
    });

    test.each([
      ['+962790000004', '+962790000004', 'number_used'],
      ['+962790000005', '+962790000006', 'device_used'],
    ])('for %s and then %s on one device is refused as %s', async (first, second, failure) => {
      const { api } = createPhone();
      await api.startTrial(first);

      expect(await api.startTrial(second)).toEqual({ failure });
    });
  });

  describe('a key', () => {
    async function activateNewKey() {
      const phone = createPhone();
      const key = await server.issueKey(7);
      await phone.api.activateKey(key);
      return { ...phone, key };
    }

    test('activates in any case and spacing', async () => {
      const { api, readLicence } = createPhone();

      const result = await api.activateKey('demo days 0000 0090');

      expect(readLicence(result)).toEqual({ kind: 'key', state: 'active', dayCount: 90 });
    });

    test("starts when the device's trial ends", async () => {
      const { api, readLicence } = createPhone();
      await api.startTrial('+962790000007');

      const result = await api.activateKey('DEM0-DAYS-0000-0030');

      expect(readLicence(result)).toEqual({ kind: 'key', state: 'active', dayCount: 31 });
    });

    test.each([
      ['W7MQ-4KXM-9HDW-2RNM', 'unknown'],
      ['DEM0-REV0-KED0-0030', 'revoked'],
    ])('%s is refused as %s', async (key, failure) => {
      expect(await createPhone().api.activateKey(key)).toEqual({ failure });
    });

    test('adds no time when its device activates it again', async () => {
      const { api, readLicence, key } = await activateNewKey();

      const result = await api.activateKey(key);

      expect(readLicence(result)).toEqual({ kind: 'key', state: 'active', dayCount: 7 });
    });

    test('is refused on a second device', async () => {
      const { key } = await activateNewKey();

      expect(await createPhone().api.activateKey(key)).toEqual({ failure: 'used_elsewhere' });
    });

    test('is reported as revoked after its revocation', async () => {
      const { api, readLicence, key } = await activateNewKey();

      await server.revokeKey(key);

      expect(readLicence(await api.getLicence())).toMatchObject({ kind: 'key', state: 'revoked' });
    });
  });

  describe('a purchase', () => {
    test.each([
      ['monthly', 30],
      ['quarterly', 90],
    ] as const)('that the store knows as %s lasts %d days', async (productId, dayCount) => {
      const { api, readLicence } = createPhone();

      const result = await api.verifyPurchase(createPurchase({ productId }));

      expect(readLicence(result)).toEqual({ kind: 'subscription', state: 'active', dayCount });
    });

    test('is acknowledged in the store', async () => {
      const { api, billing } = createPhone();
      await billing.purchase('monthly');

      await Promise.all(billing.listPurchases().map(purchase => api.verifyPurchase(purchase)));

      expect(billing.listPurchases()).toMatchObject([{ isAcknowledged: true }]);
    });

    test.each([
      ['unknown', 'invalid_purchase', { ...createPurchase(), purchaseToken: 'unknown-token' }],
      ['pending', 'payment_pending', createPurchase({ state: 'pending' })],
      ['expired', 'subscription_inactive', createPurchase({ state: 'expired' })],
      [
        '31 days old',
        'subscription_inactive',
        createPurchase({ purchaseTimeMs: Date.now() - 31 * DAY_MS }),
      ],
    ])('that is %s is refused as %s', async (_description, failure, purchase) => {
      expect(await createPhone().api.verifyPurchase(purchase)).toEqual({ failure });
    });

    test('moves to the device that verified it last', async () => {
      const [oldPhone, newPhone, purchase] = [createPhone(), createPhone(), createPurchase()];
      await oldPhone.api.verifyPurchase(purchase);

      await newPhone.api.verifyPurchase(purchase);

      expect([
        oldPhone.readLicence(await oldPhone.api.getLicence()),
        newPhone.readLicence(await newPhone.api.getLicence()),
      ]).toMatchObject([{ state: 'revoked' }, { state: 'active' }]);
    });

    test('does not replace a key that ends later', async () => {
      const { api, readLicence } = createPhone();
      await api.activateKey(await server.issueKey(365));

      const result = await api.verifyPurchase(createPurchase());

      expect(readLicence(result)).toEqual({ kind: 'key', state: 'active', dayCount: 365 });
    });
  });
});
