import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { MAX_BODY_BYTES } from './api/schemas.js';
import type { Services } from './createServices.js';
import { createHealthRouter } from './health/createHealthRouter.js';
import { createRateLimiter } from './http/createRateLimiter.js';
import { createErrorHandler, handleUnknownRoute } from './http/errorHandlers.js';
import { createKeyRouter } from './keys/createKeyRouter.js';
import { createLicenceRouter } from './licence/createLicenceRouter.js';
import { createRequestLogger } from './logging/createRequestLogger.js';
import { createPurchaseRouter } from './purchases/createPurchaseRouter.js';
import { createTrialRouter } from './trials/createTrialRouter.js';

export interface AppConfig {
  trustProxyHops: number;
  rateLimitPerMinute: number;
  /** Runs before the rate limiter and the routes. */
  middleware?: RequestHandler[];
}

/** Every device requests the same `/licence` URL, so no proxy may cache a response. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createApp(config: AppConfig, services: Services): Express {
  const { trustProxyHops, rateLimitPerMinute, middleware = [] } = config;
  const app = express();
  app.set('trust proxy', trustProxyHops);
  app.disable('etag');

  app.use(createRequestLogger(services.logger), helmet(), disableCaching, ...middleware);
  // Health comes before the rate limiter, so that a load balancer's probes are never limited.
  app.use(createHealthRouter(services.database));
  app.use(createRateLimiter(services.database, rateLimitPerMinute));
  app.use(createLicenceRouter(services));
  app.use(express.json({ limit: MAX_BODY_BYTES }));
  app.use(createTrialRouter(services), createKeyRouter(services), createPurchaseRouter(services));
  app.use(handleUnknownRoute, createErrorHandler(services.logger));
  return app;
}
