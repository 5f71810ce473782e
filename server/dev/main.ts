import { createPrivateKey } from 'node:crypto';
import { parseArgs } from 'node:util';
import cors from 'cors';
import { z } from 'zod';
import { httpEnvironmentSchema, parseEnvironment } from '../src/config/environment.js';
import { runWithDatabase } from '../src/database/createDatabase.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import type { RunningServer } from '../src/http/startHttpServer.js';
import { createLogger } from '../src/logging/createLogger.js';
import { runMain, waitForShutdownSignal } from '../src/processLifecycle.js';
import { startServer } from '../src/startServer.js';
import { systemClock } from '../src/time.js';
import devSigningKey from './devSigningKey.json' with { type: 'json' };
import { fakePurchaseVerifier } from './fakePurchaseVerifier.js';
import { createTemporaryDatabase, ensurePersistentDatabase } from './localDatabases.js';
import { seedDemoKeys } from './seedDemoKeys.js';

const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const environmentSchema = httpEnvironmentSchema
  .pick({ PORT: true, RATE_LIMIT_PER_MINUTE: true })
  .extend({
    TEMPORARY_DATABASE_NAME: z
      .string()
      .regex(/^[\w-]{1,63}$/, 'expected up to 63 letters, digits, underscores or dashes')
      .optional(),
  });

async function startDevServer(
  databaseUrl: string,
  environment: z.infer<typeof environmentSchema>,
): Promise<RunningServer> {
  await migrateDatabase(databaseUrl);
  await runWithDatabase(databaseUrl, seedDemoKeys);
  return startServer(
    {
      databaseUrl,
      signingKey: createPrivateKey({ key: devSigningKey, format: 'jwk' }),
      host: '127.0.0.1',
      port: environment.PORT,
      trustProxyHops: 0,
      rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
      middleware: [cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: ['Retry-After'] })],
    },
    { purchaseVerifier: fakePurchaseVerifier, clock: systemClock, logger: createLogger() },
  );
}

await runMain(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const environment = parseEnvironment(environmentSchema, process.env);
  const { values: flags } = parseArgs({ options: { temporary: { type: 'boolean' } } });
  const temporaryDatabase = flags.temporary
    ? await createTemporaryDatabase(environment.TEMPORARY_DATABASE_NAME)
    : null;
  try {
    const databaseUrl = temporaryDatabase?.url ?? (await ensurePersistentDatabase());
    const server = await startDevServer(databaseUrl, environment);
    await shutdownSignal;
    await server.stop();
  } finally {
    await temporaryDatabase?.drop();
  }
});
