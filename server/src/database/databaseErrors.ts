import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { DatabaseUnavailableError } from '../errors.js';

const UNDEFINED_TABLE_SQL_STATE = '42P01';
const UNAVAILABLE_SQL_STATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, as on a demoted primary
  '28', // authorization failed
  '3D', // database does not exist
  '53', // insufficient resources
  '55', // not accepting connections, or lock not available
  '57', // shutdown, terminated connection or cancelled query
];

/** Returns the SQLSTATE of a failed query, or undefined if PostgreSQL sent none. */
function getSqlState(error: unknown): string | undefined {
  return error instanceof Error && error.cause instanceof pg.DatabaseError
    ? error.cause.code
    : undefined;
}

/** Distinguishes an outage, which a retry can overcome, from a faulty query. */
export function isDatabaseUnavailable(error: unknown): error is Error {
  if (!(error instanceof DrizzleQueryError)) {
    return error instanceof DatabaseUnavailableError;
  }
  const sqlState = getSqlState(error);
  return (
    sqlState === undefined ||
    UNAVAILABLE_SQL_STATE_PREFIXES.some(prefix => sqlState.startsWith(prefix))
  );
}

export function isTableMissing(error: unknown): boolean {
  return getSqlState(error) === UNDEFINED_TABLE_SQL_STATE;
}
