import type { Database } from '../src/database/createDatabase.js';
import { keyGrants } from '../src/database/schema.js';
import { buildKeyRow } from '../src/keys/issueKeys.js';
import demoKeys from './demoKeys.json' with { type: 'json' };

/** Inserts the demo keys that are missing. Existing ones keep their activation and expiry. */
export async function seedDemoKeys(database: Database): Promise<void> {
  const rows = demoKeys.map(({ key, durationDays, revoked }) => ({
    ...buildKeyRow(key, durationDays, 'Demo key'),
    revokedAt: revoked ? new Date() : null,
  }));
  await database.insert(keyGrants).values(rows).onConflictDoNothing();
}
