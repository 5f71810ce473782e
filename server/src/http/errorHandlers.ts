import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';
import { MAX_BODY_BYTES, type ErrorResponse, type RefusalReason } from '../api/schemas.js';
import { isDatabaseUnavailable } from '../database/databaseErrors.js';
import {
  InvalidRequestError,
  RateLimitError,
  RefusalError,
  StoreUnavailableError,
} from '../errors.js';

interface HttpFailure {
  status: number;
  body: ErrorResponse | { reason: RefusalReason };
}

/** `express.json` marks the errors that the client caused with `expose`. */
function isBodyParserError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && 'expose' in error && error.expose === true;
}

function mapBodyParserStatus(status: number): HttpFailure {
  if (status === 413) {
    const message = `body: Exceeds ${MAX_BODY_BYTES} bytes`;
    return { status, body: { error: 'body_too_large', message } };
  }
  const message = 'body: Expected a valid JSON object in UTF-8';
  return { status: 400, body: { error: 'invalid_request', field: 'body', message } };
}

function mapError(error: unknown): HttpFailure {
  if (error instanceof RefusalError) {
    return { status: 422, body: { reason: error.reason } };
  }
  if (error instanceof InvalidRequestError) {
    const { field, message } = error;
    return { status: 400, body: { error: 'invalid_request', field, message } };
  }
  if (error instanceof RateLimitError) {
    return { status: 429, body: { error: 'rate_limited', message: error.message } };
  }
  if (error instanceof StoreUnavailableError) {
    return { status: 503, body: { error: 'unavailable', message: 'The store is unavailable' } };
  }
  if (isDatabaseUnavailable(error)) {
    return { status: 503, body: { error: 'unavailable', message: 'The database is unavailable' } };
  }
  if (isBodyParserError(error)) {
    return mapBodyParserStatus(error.status);
  }
  return { status: 500, body: { error: 'internal_error', message: 'Unexpected server error' } };
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, body } = mapError(error);
    if (error instanceof RateLimitError) {
      response.set('Retry-After', String(error.retryAfterSeconds));
    }
    if (status >= 500) {
      logger.error({ err: error }, 'request failed');
    }
    response.status(status).json(body);
  };
}

export function handleUnknownRoute(_request: Request, response: Response<ErrorResponse>): void {
  response.status(404).json({ error: 'not_found', message: 'No route has this method and path' });
}
