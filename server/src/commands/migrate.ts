import { readDatabaseUrl } from '../config/environment.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { runMain } from '../processLifecycle.js';

await runMain(async () => {
  await migrateDatabase(readDatabaseUrl(process.env));
  console.log('The database schema is up to date.');
});
