import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { API_PATHS, appVersionSchema } from '../api/schemas.js';

const KNOWN_PATHS = new Set<string>(Object.values(API_PATHS));

/** Logs one line per request, without the client address, device ID, query string or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('close', () => {
      const fields = {
        method: request.method,
        path: KNOWN_PATHS.has(request.path) ? request.path : undefined,
        appVersion: appVersionSchema.safeParse(request.get('X-App-Version')).data,
        status: response.headersSent ? response.statusCode : undefined,
        durationMs: Math.round(performance.now() - startMs),
      };
      logger.info(fields, response.headersSent ? 'request completed' : 'request aborted');
    });
    next();
  };
}
