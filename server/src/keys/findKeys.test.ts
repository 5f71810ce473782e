import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';
import { insertKnownKey, KNOWN_KEY } from '../../test/insertKnownKey.js';

test('list prints every key with its status, newest first', async ({ api, keys, database }) => {
  await insertKnownKey(database, '0000-0000-0000-AAAA', 'Order 1');
  await insertKnownKey(database, '0000-0000-0000-BBBB');
  await insertKnownKey(database, '0000-0000-0000-CCCC');
  await insertKnownKey(database, '0000-0000-0000-DDDD');
  await api.activateKey('0000-0000-0000-BBBB');
  await keys.run('unbind', 'BBBB');
  await api.activateKey('0000-0000-0000-AAAA');
  await keys.run('revoke', 'CCCC');

  const { stdout } = await keys.run('list');

  expect(stdout.trimEnd().split('\n')).toEqual([
    'ID    ENDING  STATUS   DAYS  ISSUED             EXPIRES            SUPPORT ID  NOTE',
    'id:4  DDDD    unused   30    2029-12-31T09:30Z  -                  -',
    'id:3  CCCC    revoked  30    2029-12-31T09:30Z  -                  -',
    'id:2  BBBB    unbound  30    2029-12-31T09:30Z  2030-01-31T00:00Z  -',
    'id:1  AAAA    active   30    2029-12-31T09:30Z  2030-01-31T00:00Z  a1b2c3d4    Order 1',
  ]);
});

test('list shows a key as expired from its expiry', async ({ api, keys, clock }) => {
  await api.activateKey(await keys.issueKey(1));
  clock.setTime('2030-01-02T00:00:00Z');

  const { stdout } = await keys.run('list');

  expect(stdout).toContain('  expired  ');
});

test.for([
  { form: 'its ending', words: ['GH10'] },
  { form: 'its ending in lower case with Arabic digits', words: ['gh١٠'] },
  { form: 'the whole key without quotes', words: ['ab01', 'cd23', 'ef45', 'gh10'] },
  { form: 'its support ID', words: ['a1b2c3d4'] },
  { form: 'its support ID pasted from a chat', words: ['\u200EA١B٢-C3D4 '] },
  { form: 'its ID', words: ['id:1'] },
])('list finds a key by $form', async ({ words }, { api, keys, database }) => {
  await insertKnownKey(database);
  await insertKnownKey(database, '0000-0000-0000-0000');
  await api.activateKey(KNOWN_KEY);
  await api.activateKey('0000-0000-0000-0000', 'a1b2c3d5-0000-0000-0000-000000000000');

  expect(await keys.listIds(...words)).toEqual(['id:1']);
});

test.for([
  { note: 'Amman Fleet', search: 'amman  FLEET' },
  { note: 'طلب ٤٥ نقداً', search: 'طلب 45' },
  { note: 'Invoice 2030-17', search: '٢٠٣٠ ١٧' },
  { note: '50% discount', search: '%' },
  { note: 'batch_7', search: '_' },
  { note: 'path\\to', search: '\\' },
  { note: "driver's gift", search: "'" },
])('list $search finds only the note $note', async ({ note, search }, { keys }) => {
  await keys.issueKey(30, note);
  await keys.issueKey(30, 'Unrelated');

  expect(await keys.listIds(search)).toEqual(['id:1']);
});

test('list says when nothing matches', async ({ keys }) => {
  await keys.issueKey();

  expect(await keys.run('list', 'missing')).toEqual({ stdout: '', stderr: 'No keys found.\n' });
});

test('list stops at --limit', async ({ keys }) => {
  await keys.run('issue', '--days', '30', '--count', '3');

  expect(await keys.listIds('--limit', '2')).toEqual(['id:3', 'id:2']);
});

test.for([
  { limit: '2', stderr: 'Showing the newest 2 keys. Raise --limit to see more.\n' },
  { limit: '3', stderr: '' },
])('list --limit $limit of three keys warns $stderr', async ({ limit, stderr }, { keys }) => {
  await keys.run('issue', '--days', '30', '--count', '3');

  expect(await keys.run('list', '--limit', limit)).toMatchObject({ stderr });
});
