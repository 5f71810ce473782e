import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runWithDatabase } from './createDatabase.js';
import { runOnConnection } from './transactions.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithDatabase(databaseUrl, database =>
    runOnConnection(database, async connection => {
      // Instances that deploy together migrate one at a time. Closing the pool releases the lock.
      await connection.execute(sql`select pg_advisory_lock(hashtextextended('migrations', 0))`);
      await migrate(connection, { migrationsFolder: MIGRATIONS_DIRECTORY });
    }),
  );
}
