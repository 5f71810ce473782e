import { UnavailableError } from '../errors.js';

interface SerializedError {
  type: string;
  message?: string;
  code?: unknown;
  frames?: string[];
  cause?: SerializedError;
}

function getStackFrames(error: Error): string[] {
  return (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '))
    .map(line => line.trim());
}

/**
 * Copies an allowlist of fields. Messages and properties of library errors are omitted: Drizzle's
 * hold query parameters such as the phone number, and Google's hold the purchase token.
 */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    message: error instanceof UnavailableError ? error.message : undefined,
    code: 'code' in error ? error.code : undefined,
    frames: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
