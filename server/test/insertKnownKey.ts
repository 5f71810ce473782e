import type { Database } from '../src/database/createDatabase.js';
import { keyGrants } from '../src/database/schema.js';
import { buildKeyRow } from '../src/keys/issueKeys.js';

export const KNOWN_KEY = 'AB01-CD23-EF45-GH10';

/** Inserts a 30-day key whose text the test chooses. */
export async function insertKnownKey(database: Database, key = KNOWN_KEY, note = '') {
  const issuedAt = new Date('2029-12-31T09:30:00Z');
  await database.insert(keyGrants).values({ ...buildKeyRow(key, 30, note), issuedAt });
}
