import { jwtVerify } from 'jose';
import { expect } from 'vitest';
import { DEVICE_ID, OTHER_DEVICE_ID } from '../../test/createApiClient.js';
import { signingKeyPair, test } from '../../test/fixtures.js';
import { licenceResponseSchema } from '../api/schemas.js';

test('a device without grants gets kind none', async ({ api }) => {
  await api.startTrial();

  const response = await api.getLicence(OTHER_DEVICE_ID);

  expect(response.body).toMatchObject({ kind: 'none', state: 'expired', expiresAt: null });
});

test('the token is an EdDSA JWT with exactly the licence claims', async ({ api, clock }) => {
  await api.startTrial();
  clock.setTime('2030-01-01T00:00:01.234Z');

  const { token } = licenceResponseSchema.parse((await api.getLicence()).body);

  expect(await jwtVerify(token, signingKeyPair.publicKey)).toEqual({
    protectedHeader: { alg: 'EdDSA' },
    payload: {
      deviceId: DEVICE_ID,
      kind: 'trial',
      state: 'active',
      expiresAt: '2030-01-02T00:00:00.000Z',
      iat: 1893456001.234,
    },
  });
});

test.for([
  { keyDayCount: 7, kind: 'subscription', expiresAt: '2030-02-01T00:00:00.000Z' },
  { keyDayCount: 90, kind: 'key', expiresAt: '2030-04-01T00:00:00.000Z' },
])(
  'of a monthly subscription and a key for $keyDayCount days, the licence is the $kind',
  async ({ keyDayCount, ...expected }, { api, keys, googlePlay }) => {
    googlePlay.addPurchase('token');
    await api.verifyPurchase('token');
    await api.activateKey(await keys.issueKey(keyDayCount));

    const response = await api.getLicence();

    expect(response.body).toMatchObject(expected);
  },
);

test('an active trial outranks a longer key that is revoked', async ({ api, keys }) => {
  await api.startTrial();
  await api.activateKey(await keys.issueKey());
  await keys.run('revoke', 'id:1');

  const response = await api.getLicence();

  expect(response.body).toMatchObject({ kind: 'trial', state: 'active' });
});

test.for([
  { revokedAt: '2030-01-01T12:00:00Z', kind: 'trial', state: 'expired' },
  { revokedAt: '2030-01-03T00:00:00Z', kind: 'key', state: 'revoked' },
])(
  'with no active grant, the $state $kind is reported if it ended last',
  async ({ revokedAt, ...expected }, { api, keys, clock }) => {
    await api.startTrial();
    await api.activateKey(await keys.issueKey());
    clock.setTime(revokedAt);
    await keys.run('revoke', 'id:1');
    clock.setTime('2030-01-04T00:00:00Z');

    const response = await api.getLicence();

    expect(response.body).toMatchObject(expected);
  },
);

test('forbids caching of the response', async ({ api }) => {
  const response = await api.getLicence();

  expect(response.get('Cache-Control')).toBe('no-store');
});
