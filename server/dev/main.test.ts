import { expect } from 'vitest';
import { OTHER_DEVICE_ID } from '../test/createApiClient.js';
import { test } from '../test/fixtures.js';
import { startDatabaseProxy } from '../test/startDatabaseProxy.js';
import { startTestProcess } from '../test/startTestProcess.js';
import { runEntry } from './childProcesses.js';
import { hasDatabase } from './localDatabases.js';

const DEMO_KEY = 'DEM0-DAYS-0000-0030';

function startDevEntry(environment: NodeJS.ProcessEnv, args: string[] = []) {
  return startTestProcess('dev/main.ts', args, environment);
}

test('creates a missing database with the demo keys', async ({ unmigratedDatabase }) => {
  await unmigratedDatabase.drop();

  const server = await startDevEntry({ DATABASE_URL: unmigratedDatabase.url });

  expect((await server.activateKey(DEMO_KEY)).body).toMatchObject({ state: 'active' });
});

test('a restart keeps the activation of a demo key', async ({ unmigratedDatabase }) => {
  const firstServer = await startDevEntry({ DATABASE_URL: unmigratedDatabase.url });
  await firstServer.activateKey(DEMO_KEY, OTHER_DEVICE_ID);
  await firstServer.stop();

  const secondServer = await startDevEntry({ DATABASE_URL: unmigratedDatabase.url });

  expect((await secondServer.activateKey(DEMO_KEY)).body).toEqual({ reason: 'used_elsewhere' });
});

test.for([
  { origin: 'http://localhost:8081', allowedOrigin: 'http://localhost:8081' },
  { origin: 'http://localhost.example.com', allowedOrigin: undefined },
])(
  'CORS allows $allowedOrigin for $origin',
  async ({ origin, allowedOrigin }, { migratedDatabase }) => {
    const server = await startDevEntry({ DATABASE_URL: migratedDatabase.url });

    const response = await server.getLicence().set('Origin', origin);

    expect(response.get('Access-Control-Allow-Origin')).toBe(allowedOrigin);
  },
);

test('a 429 exposes Retry-After to the browser', async ({ migratedDatabase }) => {
  const server = await startDevEntry({
    DATABASE_URL: migratedDatabase.url,
    RATE_LIMIT_PER_MINUTE: '1',
  });
  await server.getLicence();

  const response = await server.getLicence().set('Origin', 'http://127.0.0.1:8081').expect(429);

  expect(response.get('Access-Control-Expose-Headers')).toBe('Retry-After');
});

test('a temporary database exists only until SIGTERM', async ({ migratedDatabase }) => {
  const name = `${migratedDatabase.name}_child`;
  const environment = { DATABASE_URL: migratedDatabase.url, TEMPORARY_DATABASE_NAME: name };
  const server = await startDevEntry(environment, ['--temporary']);
  const existedWhileRunning = await hasDatabase(name);

  await server.stop('SIGTERM');

  expect([existedWhileRunning, await hasDatabase(name)]).toEqual([true, false]);
});

test('an existing database is refused as the temporary one', async ({ migratedDatabase }) => {
  const { url, name } = migratedDatabase;

  const result = await runEntry('dev/main.ts', ['--temporary'], {
    DATABASE_URL: url,
    TEMPORARY_DATABASE_NAME: name,
  });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: `Temporary database "${name}" already exists. Drop it or use another name.\n`,
  });
});

test('unreachable PostgreSQL stops the start and names DATABASE_URL', async ({
  migratedDatabase,
}) => {
  const proxy = await startDatabaseProxy(migratedDatabase.url);
  proxy.disconnect();

  const { exitCode, stderr } = await runEntry('dev/main.ts', [], { DATABASE_URL: proxy.url });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Cannot use PostgreSQL at DATABASE_URL .+\n$/);
});
