import type { Logger } from 'pino';
import { readConfig, type Config } from './config/readConfig.js';
import { createLogger } from './logging/createLogger.js';
import { runMain, waitForShutdownSignal } from './processLifecycle.js';
import {
  createGooglePlayVerifier,
  createServiceAccountClient,
} from './purchases/createGooglePlayVerifier.js';
import type { PurchaseVerifier } from './purchases/PurchaseVerifier.js';
import { unconfiguredVerifier } from './purchases/unconfiguredVerifier.js';
import { startServer } from './startServer.js';
import { systemClock } from './time.js';

function createPurchaseVerifier({ googlePlay }: Config, logger: Logger): PurchaseVerifier {
  if (!googlePlay) {
    logger.warn('PLAY_PACKAGE_NAME and PLAY_SERVICE_ACCOUNT_FILE are not set: purchases get 503');
    return unconfiguredVerifier;
  }
  return createGooglePlayVerifier({
    packageName: googlePlay.packageName,
    authClient: createServiceAccountClient(googlePlay.serviceAccount),
  });
}

await runMain(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const config = readConfig(process.env);
  const logger = createLogger();
  const purchaseVerifier = createPurchaseVerifier(config, logger);
  const server = await startServer(config, { purchaseVerifier, clock: systemClock, logger });
  await shutdownSignal;
  await server.stop();
});
