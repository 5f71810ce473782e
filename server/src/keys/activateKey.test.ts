import { expect } from 'vitest';
import { OTHER_DEVICE_ID } from '../../test/createApiClient.js';
import { test } from '../../test/fixtures.js';
import { insertKnownKey } from '../../test/insertKnownKey.js';

test('the days of a key start at its activation', async ({ api, keys, clock }) => {
  const key = await keys.issueKey(30);
  clock.setTime('2030-03-01T08:00:00Z');

  const response = await api.activateKey(key);

  expect(response).toMatchObject({
    status: 200,
    body: { kind: 'key', state: 'active', expiresAt: '2030-03-31T08:00:00.000Z' },
  });
});

test.for([
  { spelling: 'lower case', key: 'ab01-cd23-ef45-gh10' },
  { spelling: 'no separators', key: 'AB01CD23EF45GH10' },
  { spelling: 'white space', key: ' AB01 CD23\u00A0EF45\tGH10\n' },
  { spelling: 'typographic dashes', key: 'AB01\u2013CD23\u2014EF45\u2212GH10' },
  { spelling: 'direction marks', key: '\u200F\u2066AB01-CD23\u061C-EF45-GH10\u2069' },
  { spelling: 'Arabic and Persian digits', key: 'AB٠١-CD٢٣-EF۴۵-GH١٠' },
  { spelling: 'O for 0, and I and L for 1', key: 'ABOI-CD23-EF45-GHlo' },
])('accepts a key with $spelling', async ({ key }, { api, database }) => {
  await insertKnownKey(database, 'AB01-CD23-EF45-GH10');

  const response = await api.activateKey(key);

  expect(response.body).toMatchObject({ kind: 'key', state: 'active' });
});

test.for(['0000-0000-0000-0000', 'GH10', "' or 1=1 --", '\u0000'])(
  'refuses %j as unknown',
  async (key, { api, database }) => {
    await insertKnownKey(database);

    const response = await api.activateKey(key);

    expect(response).toMatchObject({ status: 422, body: { reason: 'unknown' } });
  },
);

test("refuses another device's key as used_elsewhere", async ({ api, keys }) => {
  const key = await keys.issueKey();
  await api.activateKey(key);

  const response = await api.activateKey(key, OTHER_DEVICE_ID);

  expect(response.body).toEqual({ reason: 'used_elsewhere' });
});

test('refuses a revoked key on its own device', async ({ api, keys }) => {
  const key = await keys.issueKey();
  await api.activateKey(key);
  await keys.run('revoke', key);

  const response = await api.activateKey(key);

  expect(response.body).toEqual({ reason: 'revoked' });
});

test.for([
  { time: '2030-01-10T00:00:00Z', state: 'active' },
  { time: '2030-06-01T00:00:00Z', state: 'expired' },
])(
  'entering an $state key again returns its original expiry',
  async ({ time, state }, { api, keys, clock }) => {
    const key = await keys.issueKey(30);
    await api.activateKey(key);
    clock.setTime(time);

    const response = await api.activateKey(key);

    expect(response.body).toMatchObject({ state, expiresAt: '2030-01-31T00:00:00.000Z' });
  },
);

test('a key starts when the trial ends', async ({ api, keys }) => {
  await api.startTrial();

  const response = await api.activateKey(await keys.issueKey(7));

  expect(response.body).toMatchObject({ kind: 'key', expiresAt: '2030-01-09T00:00:00.000Z' });
});

test('a key starts when the previous key ends', async ({ api, keys }) => {
  await api.activateKey(await keys.issueKey(10));

  const response = await api.activateKey(await keys.issueKey(7));

  expect(response.body).toMatchObject({ expiresAt: '2030-01-18T00:00:00.000Z' });
});

test('a key starts at once if the previous key has expired', async ({ api, keys, clock }) => {
  await api.activateKey(await keys.issueKey(10));
  clock.setTime('2030-02-01T00:00:00Z');

  const response = await api.activateKey(await keys.issueKey(7));

  expect(response.body).toMatchObject({ expiresAt: '2030-02-08T00:00:00.000Z' });
});

test('a key starts at once if the previous key is revoked', async ({ api, keys }) => {
  await api.activateKey(await keys.issueKey(365));
  await keys.run('revoke', 'id:1');

  const response = await api.activateKey(await keys.issueKey(7));

  expect(response.body).toMatchObject({ expiresAt: '2030-01-08T00:00:00.000Z' });
});
