import { sql } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { test } from '../../test/fixtures.js';
import { startDatabaseProxy } from '../../test/startDatabaseProxy.js';
import { createDatabase, type Database } from './createDatabase.js';
import { keyGrants } from './schema.js';
import { runTransaction } from './transactions.js';

const CALLS = ['getHealth', 'getLicence', 'startTrial'] as const;

/** Waits until a connection to this database is blocked by a lock, and terminates it. */
function terminateBlockedConnection(database: Database) {
  const statement = sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `;
  return vi.waitUntil(async () => (await database.execute(statement)).rowCount, 30_000);
}

test.for(CALLS)(
  '%s gives 503 while connections are dropped, then recovers',
  async (call, { startInstance, migratedDatabase }) => {
    const proxy = await startDatabaseProxy(migratedDatabase.url);
    const api = await startInstance({ databaseUrl: proxy.url });
    await api.getHealth().expect(200, { status: 'ok' });

    proxy.disconnect();
    const outageResponse = await api[call]();
    proxy.reconnect();
    const recoveryResponse = await api[call]();

    expect([outageResponse.status, recoveryResponse.status]).toEqual([503, 200]);
  },
);

test('a connection that stops responding gives 503', async ({
  startInstance,
  migratedDatabase,
}) => {
  const proxy = await startDatabaseProxy(migratedDatabase.url);
  const api = await startInstance({ databaseUrl: proxy.url });
  await api.getHealth();
  proxy.stallConnections();

  const response = await api.getLicence();

  expect(response).toMatchObject({
    status: 503,
    body: { error: 'unavailable', message: 'The database is unavailable' },
  });
});

test('a connection terminated inside a transaction gives 503', async ({ api, keys, database }) => {
  const key = await keys.issueKey();

  const [response] = await runTransaction(database, async transaction => {
    await transaction.select().from(keyGrants).for('update');
    return Promise.all([api.activateKey(key), terminateBlockedConnection(database)]);
  });

  expect(response.status).toBe(503);
});

test('a connection on which BEGIN times out leaves the pool', async ({ migratedDatabase }) => {
  const proxy = await startDatabaseProxy(migratedDatabase.url);
  const database = createDatabase(proxy.url, { queryTimeoutMs: 50 });
  (await database.$client.connect()).release();
  proxy.stallConnections();

  await expect(runTransaction(database, () => Promise.resolve())).rejects.toThrow('begin');

  expect(database.$client.totalCount).toBe(0);
});
