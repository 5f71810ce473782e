import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { API_PATHS, appVersionSchema } from '../api/schemas.js';
import { serializeError } from './serializeError.js';

const KNOWN_PATHS = new Set<string>(Object.values(API_PATHS));

/** Logs one line per request, without the client address, device ID, query string or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({
        method: request.method,
        path: KNOWN_PATHS.has(request.path) ? request.path : undefined,
        appVersion: appVersionSchema.safeParse(request.get('X-App-Version')).data,
      }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
