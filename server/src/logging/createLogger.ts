import { pino, type DestinationStream, type Logger } from 'pino';
import { serializeError } from './serializeError.js';

/** Writes JSON lines to `destination`, or to standard output. Log errors under the `err` key. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
