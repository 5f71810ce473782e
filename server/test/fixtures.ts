/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern */
import { generateKeyPairSync } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { test as baseTest } from 'vitest';
import { createTemporaryDatabase, type TemporaryDatabase } from '../dev/localDatabases.js';
import type { Dependencies } from '../src/createServices.js';
import { runWithDatabase, type Database } from '../src/database/createDatabase.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import type { RunningServer } from '../src/http/startHttpServer.js';
import { createLogger } from '../src/logging/createLogger.js';
import { startServer, type ServerConfig } from '../src/startServer.js';
import { createApiClient, type ApiClient } from './createApiClient.js';
import { createKeysClient } from './createKeysClient.js';
import { FakeClock } from './FakeClock.js';
import { FakeGooglePlay } from './FakeGooglePlay.js';

export const signingKeyPair = generateKeyPairSync('ed25519');

type InstanceOverrides = Partial<ServerConfig & Pick<Dependencies, 'purchaseVerifier'>>;

interface Fixtures {
  /** Shared by the tests of one file. */
  migratedDatabase: TemporaryDatabase;
  unmigratedDatabase: TemporaryDatabase;
  /** A connection to `migratedDatabase`, whose tables are emptied first. */
  database: Database;
  /** Starts at 2030-01-01T00:00:00Z. */
  clock: FakeClock;
  googlePlay: FakeGooglePlay;
  logLines: string[];
  startInstance: (overrides?: InstanceOverrides) => Promise<ApiClient & RunningServer>;
  api: ApiClient & RunningServer;
  keys: ReturnType<typeof createKeysClient>;
}

export const test = baseTest.extend<Fixtures>({
  migratedDatabase: [
    async ({}, use) => {
      const database = await createTemporaryDatabase();
      await migrateDatabase(database.url);
      await use(database);
      await database.drop();
    },
    { scope: 'file' },
  ],

  unmigratedDatabase: async ({}, use) => {
    const database = await createTemporaryDatabase();
    await use(database);
    await database.drop();
  },

  database: ({ migratedDatabase }, use) =>
    runWithDatabase(migratedDatabase.url, async database => {
      await database.execute(sql`
        truncate trial_claims, key_grants, purchase_records, unbound_grants, rate_limits
        restart identity
      `);
      await use(database);
    }),

  clock: ({}, use) => use(new FakeClock()),

  googlePlay: async ({}, use) => {
    const googlePlay = new FakeGooglePlay();
    const server = await googlePlay.start();
    await use(googlePlay);
    await server.stop();
  },

  logLines: ({}, use) => use([]),

  startInstance: async ({ database, clock, googlePlay, logLines }, use) => {
    const runningServers = new Set<RunningServer>();
    const logger = createLogger({ write: line => logLines.push(line) });

    await use(async ({ purchaseVerifier = googlePlay.createVerifier(), ...overrides } = {}) => {
      const config = {
        databaseUrl: String(database.$client.options.connectionString),
        signingKey: signingKeyPair.privateKey,
        host: '127.0.0.1',
        port: 0,
        trustProxyHops: 0,
        rateLimitPerMinute: 10_000,
        ...overrides,
      };
      const server = await startServer(config, { purchaseVerifier, clock, logger });
      runningServers.add(server);
      return {
        ...createApiClient(server.url),
        url: server.url,
        stop: () => {
          runningServers.delete(server);
          return server.stop();
        },
      };
    });

    await Promise.all([...runningServers].map(server => server.stop()));
  },

  api: async ({ startInstance }, use) => use(await startInstance()),

  keys: ({ database, clock }, use) => use(createKeysClient(database, clock)),
});
