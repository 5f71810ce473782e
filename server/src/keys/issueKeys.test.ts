import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';
import { keyGrants } from '../database/schema.js';

test('issue prints one key in four groups of Crockford base32', async ({ keys }) => {
  const { stdout } = await keys.run('issue', '--days', '30');

  expect(stdout).toMatch(/^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){3}\n$/);
});

test('issue prints the maximum count of distinct keys, one a line', async ({ keys }) => {
  const { stdout } = await keys.run('issue', '--days', '30', '--count', '10000');

  expect(new Set(stdout.trim().split('\n')).size).toBe(10_000);
});

test('the database does not hold the start of a key', async ({ keys, database }) => {
  const key = await keys.issueKey();

  const storedText = JSON.stringify(await database.select().from(keyGrants));

  expect(storedText.replaceAll('-', '')).not.toContain(key.replaceAll('-', '').slice(0, 12));
});

test.for(['30', ' 30 ', '٣٠', '\u200F۳۰'])(
  '--days %j means 30',
  async (days, { keys, database }) => {
    await keys.run('issue', '--days', days);

    expect(await database.select().from(keyGrants)).toMatchObject([{ durationDays: 30 }]);
  },
);

test.for(['0', '-5', '1.5', '1e2', '3 0', '30d', '', '3651'])(
  '--days %j is rejected',
  async (days, { keys }) => {
    await expect(keys.run('issue', '--days', days)).rejects.toThrow(
      'Expected a whole number from 1 to 3650.',
    );
  },
);

test('--days is required', async ({ keys }) => {
  await expect(keys.run('issue')).rejects.toThrow("required option '--days <number>'");
});

test('a note over 200 characters is rejected', async ({ keys }) => {
  await expect(keys.issueKey(30, 'x'.repeat(201))).rejects.toThrow(
    'Length 201 exceeds 200 characters.',
  );
});

test('a note is stored on one line', async ({ keys, database }) => {
  await keys.issueKey(30, ' Order 7\n\tpaid\u001B');

  expect(await database.select().from(keyGrants)).toMatchObject([{ note: 'Order 7 paid' }]);
});
