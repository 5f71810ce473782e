import { randomBytes } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { databaseUrlSchema, parseEnvironment } from '../src/config/environment.js';
import { runWithDatabase } from '../src/database/createDatabase.js';
import { UsageError } from '../src/errors.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/laqta';
const MAINTENANCE_DATABASE_NAME = 'postgres';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

function readLocalDatabaseUrl(): URL {
  const schema = z.object({ DATABASE_URL: databaseUrlSchema.default(DEFAULT_DATABASE_URL) });
  return new URL(parseEnvironment(schema, process.env).DATABASE_URL);
}

function buildDatabaseUrl(name: string): string {
  const url = readLocalDatabaseUrl();
  url.pathname = encodeURIComponent(name);
  return url.href;
}

/** Runs `statement` outside the database that DATABASE_URL names, which may not exist yet. */
export function runMaintenanceStatement(statement: SQL): Promise<{ rowCount: number | null }> {
  return runWithDatabase(buildDatabaseUrl(MAINTENANCE_DATABASE_NAME), database =>
    database.execute(statement),
  );
}

export async function hasDatabase(name: string): Promise<boolean> {
  const result = await runMaintenanceStatement(
    sql`select from pg_database where datname = ${name}`,
  );
  return result.rowCount === 1;
}

/** Creates the database that DATABASE_URL names if it is missing, and returns its URL. */
export async function ensurePersistentDatabase(): Promise<string> {
  const url = readLocalDatabaseUrl();
  const name = decodeURIComponent(url.pathname.slice(1));
  if (name === '') {
    throw new UsageError(`DATABASE_URL must end in a database name, as in ${DEFAULT_DATABASE_URL}`);
  }
  if (!(await hasDatabase(name))) {
    await runMaintenanceStatement(sql`create database ${sql.identifier(name)}`);
  }
  return url.href;
}

/** Creates an empty, unmigrated database on the PostgreSQL server at DATABASE_URL. */
export async function createTemporaryDatabase(
  name = `laqta_temporary_${randomBytes(6).toString('hex')}`,
): Promise<TemporaryDatabase> {
  if (await hasDatabase(name)) {
    throw new UsageError(
      `Temporary database "${name}" already exists. Drop it or use another name.`,
    );
  }
  await runMaintenanceStatement(sql`create database ${sql.identifier(name)}`);
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: async () => {
      await runMaintenanceStatement(
        sql`drop database if exists ${sql.identifier(name)} with (force)`,
      );
    },
  };
}
