import { once } from 'node:events';
import { expect } from 'vitest';
import { runEntry, spawnEntry } from '../../dev/childProcesses.js';
import { test } from '../../test/fixtures.js';

const KEYS_ENTRY = 'src/commands/keys.ts';

test('after migrate, keys needs only DATABASE_URL', async ({ unmigratedDatabase }) => {
  const environment = { DATABASE_URL: unmigratedDatabase.url };
  await runEntry('src/commands/migrate.ts', [], environment);

  const { exitCode, stdout } = await runEntry(KEYS_ENTRY, ['issue', '--days', '7'], environment);

  expect(exitCode).toBe(0);
  expect(stdout).toMatch(/^[0-9A-Z-]{19}\n$/);
});

test('keys on an unmigrated database says to migrate', async ({ unmigratedDatabase }) => {
  const result = await runEntry(KEYS_ENTRY, ['list'], { DATABASE_URL: unmigratedDatabase.url });

  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'The database at DATABASE_URL is not migrated. Run "npm run migrate" first.\n',
  });
});

test.for([
  { args: ['list'], message: 'DATABASE_URL: expected a URL' },
  { args: ['revok'], message: 'Did you mean revoke?' },
])('keys $args fails with $message', async ({ args, message }) => {
  const { exitCode, stderr } = await runEntry(KEYS_ENTRY, args, {});

  expect(exitCode).toBe(1);
  expect(stderr).toContain(message);
});

test('keys --help needs no database', async () => {
  const { exitCode, stdout } = await runEntry(KEYS_ENTRY, ['--help'], {});

  expect(exitCode).toBe(0);
  expect(stdout).toContain('Usage: keys');
});

test('keys succeeds when its reader closes the pipe', async ({ migratedDatabase }) => {
  const child = spawnEntry(KEYS_ENTRY, ['issue', '--days', '7'], {
    DATABASE_URL: migratedDatabase.url,
  });

  child.stdout.destroy();
  await once(child, 'exit');

  expect(child.exitCode).toBe(0);
});
