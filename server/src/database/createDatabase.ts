import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };

interface DatabaseOptions {
  /** No limit by default, because a migration can run for minutes. */
  queryTimeoutMs?: number;
  onConnectionError?: (error: Error) => void;
}

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;

export function createDatabase(databaseUrl: string, options: DatabaseOptions = {}): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: options.queryTimeoutMs,
  });

  // An 'error' event with no listener ends the process. A dropped connection emits it on the pool
  // while idle, and on the client while checked out, where its next query reports the failure.
  pool.on('error', error => options.onConnectionError?.(error));
  pool.on('connect', client => client.on('error', () => undefined));

  return drizzle(pool);
}

/** Runs `operation` on a new connection pool, and closes the pool afterwards. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(databaseUrl);
  try {
    return await operation(database);
  } finally {
    await database.$client.end();
  }
}
