import type { RefusalReason } from './api/schemas.js';

/** A well-formed request that the licensing rules reject. */
export class RefusalError extends Error {
  constructor(readonly reason: RefusalReason) {
    super(`Request refused: reason=${reason}`);
  }
}

export class InvalidRequestError extends Error {
  constructor(
    readonly field: string,
    detail: string,
  ) {
    super(`${field}: ${detail}`);
  }
}

export class RateLimitError extends Error {
  constructor(readonly retryAfterSeconds: number) {
    super(`Rate limit exceeded: retry after ${retryAfterSeconds} s`);
  }
}

/** A dependency gave no usable response. The message is logged, so it holds no request data. */
export class UnavailableError extends Error {}

export class StoreUnavailableError extends UnavailableError {}

export class DatabaseUnavailableError extends UnavailableError {
  constructor(cause: unknown) {
    super('The database is unavailable', { cause });
  }
}

/** A mistake in configuration or arguments. It is printed without a stack trace. */
export class UsageError extends Error {}
