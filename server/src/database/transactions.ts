import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { DatabaseUnavailableError } from '../errors.js';
import type { Database } from './createDatabase.js';
import { isDatabaseUnavailable } from './databaseErrors.js';

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Runs `operation` on one connection, which leaves the pool if the database stopped responding. */
export async function runOnConnection<Result>(
  database: Database,
  operation: (connection: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });
  try {
    const result = await operation(drizzle(client));
    client.release();
    return result;
  } catch (error) {
    client.release(isDatabaseUnavailable(error));
    throw error;
  }
}

/** Use this instead of `database.transaction`, which leaks its connection when BEGIN fails. */
export function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(database, connection => connection.transaction(operation));
}

/** Serializes transactions that use the same `lockName`, across all server instances. */
export async function acquireLock(transaction: Transaction, lockName: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}
