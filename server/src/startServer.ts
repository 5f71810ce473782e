import type { KeyObject } from 'node:crypto';
import { createApp, type AppConfig } from './createApp.js';
import { createServices, type Dependencies } from './createServices.js';
import { createDatabase } from './database/createDatabase.js';
import { startHttpServer, type RunningServer } from './http/startHttpServer.js';

export interface ServerConfig extends AppConfig {
  databaseUrl: string;
  signingKey: KeyObject;
  host: string;
  port: number;
}

const QUERY_TIMEOUT_MS = 5000;

export async function startServer(
  config: ServerConfig,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const { logger } = dependencies;
  const database = createDatabase(config.databaseUrl, {
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    onConnectionError: error => {
      logger.warn({ err: error }, 'idle database connection failed');
    },
  });
  const app = createApp(config, createServices(dependencies, database, config.signingKey));
  const httpServer = await startHttpServer(app, config.host, config.port);
  logger.info({ url: httpServer.url }, 'server listening');

  return {
    url: httpServer.url,
    stop: async () => {
      logger.info('server stopping');
      await httpServer.stop();
      await database.$client.end();
      logger.info('server stopped');
    },
  };
}
