import { describe, expect } from 'vitest';
import { OTHER_DEVICE_ID } from '../../test/createApiClient.js';
import { test } from '../../test/fixtures.js';
import { insertKnownKey, KNOWN_KEY } from '../../test/insertKnownKey.js';

// The key is active on the default device until 2030-01-31.
test.beforeEach(async ({ api, database }) => {
  await insertKnownKey(database);
  await api.activateKey(KNOWN_KEY);
});

describe('revoke', () => {
  test.for([KNOWN_KEY, 'gh10', 'A1B2C3D4', 'id:1'])(
    '%s ends access at the next check',
    async (reference, { api, keys }) => {
      await keys.run('revoke', reference);

      expect((await api.getLicence()).body).toMatchObject({ kind: 'key', state: 'revoked' });
    },
  );

  test('can be repeated', async ({ keys }) => {
    await keys.run('revoke', KNOWN_KEY);

    const { stdout } = await keys.run('revoke', KNOWN_KEY);

    expect(stdout).toContain('id:1  GH10    revoked');
  });

  test('rejects an ending that two keys share', async ({ keys, database }) => {
    await insertKnownKey(database, '0000-0000-0000-GH10');

    await expect(keys.run('revoke', 'GH10')).rejects.toThrow('More than one key matches.');
  });

  test.for([
    { reference: 'ZZZZ', message: 'No key matches.' },
    { reference: 'id:2', message: 'No key matches.' },
    { reference: 'AB01-CD23-EF45', message: 'Expected a whole key' },
    { reference: '%', message: 'Expected a whole key' },
    { reference: '', message: 'Expected a whole key' },
  ])('rejects $reference with $message', async ({ reference, message }, { keys }) => {
    await expect(keys.run('revoke', reference)).rejects.toThrow(message);
  });

  test.for([['extend', '--days', '7'], ['unbind']])(
    'rules out a later %s',
    async (args, { keys }) => {
      await keys.run('revoke', KNOWN_KEY);

      await expect(keys.run(...args, KNOWN_KEY)).rejects.toThrow('Key id:1 is revoked.');
    },
  );
});

describe('extend', () => {
  test.for([
    { status: 'active', time: '2030-01-10T00:00:00Z', expiresAt: '2030-02-07T00:00:00.000Z' },
    { status: 'expired', time: '2030-06-01T00:00:00Z', expiresAt: '2030-06-08T00:00:00.000Z' },
  ])('gives an $status key usable days', async ({ time, expiresAt }, { api, keys, clock }) => {
    clock.setTime(time);

    await keys.run('extend', KNOWN_KEY, '--days', '7');

    expect((await api.getLicence()).body).toMatchObject({ state: 'active', expiresAt });
  });

  test('adds the days after a later key on the same device', async ({ api, keys }) => {
    await api.activateKey(await keys.issueKey(10));

    await keys.run('extend', KNOWN_KEY, '--days', '7');

    expect((await api.getLicence()).body).toMatchObject({ expiresAt: '2030-02-17T00:00:00.000Z' });
  });

  test('lengthens an unused key', async ({ api, keys }) => {
    const key = await keys.issueKey(10);

    await keys.run('extend', key, '--days', '7');

    const response = await api.activateKey(key, OTHER_DEVICE_ID);
    expect(response.body).toMatchObject({ expiresAt: '2030-01-18T00:00:00.000Z' });
  });

  test('moves the expiry of an unbound key', async ({ keys }) => {
    await keys.run('unbind', KNOWN_KEY);

    const { stdout } = await keys.run('extend', KNOWN_KEY, '--days', '7');

    expect(stdout).toContain('2030-02-07T00:00Z');
  });
});

describe('unbind', () => {
  test('lets another device activate the key with its expiry', async ({ api, keys, clock }) => {
    clock.setTime('2030-01-20T00:00:00Z');

    await keys.run('unbind', KNOWN_KEY);

    const response = await api.activateKey(KNOWN_KEY, OTHER_DEVICE_ID);
    expect(response.body).toMatchObject({ state: 'active', expiresAt: '2030-01-31T00:00:00.000Z' });
  });

  test('revokes the licence of the previous device', async ({ api, keys }) => {
    await keys.run('unbind', KNOWN_KEY);

    expect((await api.getLicence()).body).toMatchObject({ kind: 'key', state: 'revoked' });
  });

  test('lets the previous device activate the key again', async ({ api, keys }) => {
    await keys.run('unbind', KNOWN_KEY);

    expect((await api.activateKey(KNOWN_KEY)).body).toMatchObject({ state: 'active' });
  });

  test('rejects a key that is not bound', async ({ keys }) => {
    const key = await keys.issueKey();

    await expect(keys.run('unbind', key)).rejects.toThrow('Key id:2 is not bound to a phone.');
  });
});
