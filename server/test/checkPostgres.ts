import { sql } from 'drizzle-orm';
import { runMaintenanceStatement } from '../dev/localDatabases.js';

/** Fails the run once, with one message, when PostgreSQL is unreachable. */
export default async function checkPostgres() {
  await runMaintenanceStatement(sql`select 1`).catch((error: unknown) => {
    throw new Error('The tests need a running PostgreSQL server at DATABASE_URL', { cause: error });
  });
}
