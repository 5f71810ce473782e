import type { Database } from '../database/createDatabase.js';
import { keyGrants } from '../database/schema.js';
import { generateKey, getKeyEnding, hashKey } from './keyFormat.js';
import { normalizeText } from './normalizeText.js';

export interface IssueOptions {
  days: number;
  count: number;
  note?: string;
}

export function buildKeyRow(
  key: string,
  durationDays: number,
  note: string,
): typeof keyGrants.$inferInsert {
  return {
    keyHash: hashKey(key),
    keyEnding: getKeyEnding(key),
    durationDays,
    note,
    normalizedNote: normalizeText(note),
  };
}

/** Returns the new keys, which cannot be recovered from the database afterwards. */
export async function issueKeys(
  database: Database,
  { days, count, note = '' }: IssueOptions,
): Promise<string[]> {
  const keys = Array.from({ length: count }, generateKey);
  await database.insert(keyGrants).values(keys.map(key => buildKeyRow(key, days, note)));
  return keys;
}
