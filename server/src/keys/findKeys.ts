import { between, desc, eq, like, or, type SQL } from 'drizzle-orm';
import type { Database } from '../database/createDatabase.js';
import { keyGrants, type KeyGrant } from '../database/schema.js';
import { hashKey, KEY_GROUP_LENGTH, KEY_LENGTH, normalizeKey } from './keyFormat.js';
import { normalizeText } from './normalizeText.js';

const ROW_ID_PATTERN = /^ID:(\d{1,9})$/;
const SUPPORT_ID_PATTERN = /^[0-9A-F]{8}$/;

/**
 * Builds the condition for a whole key, a key ending, a support ID or `id:N`. No text has two of
 * these forms. Returns undefined if `reference` has none.
 */
export function buildReferenceCondition(reference: string): SQL | undefined {
  const rowId = ROW_ID_PATTERN.exec(normalizeText(reference))?.[1];
  if (rowId) {
    return eq(keyGrants.id, Number(rowId));
  }
  const characters = normalizeKey(reference);
  if (characters.length === KEY_LENGTH) {
    return eq(keyGrants.keyHash, hashKey(characters));
  }
  if (characters.length === KEY_GROUP_LENGTH) {
    return eq(keyGrants.keyEnding, characters);
  }
  if (SUPPORT_ID_PATTERN.test(characters)) {
    // A range uses the index on device_id, which a text prefix comparison would not.
    return between(keyGrants.deviceId, characters.padEnd(32, '0'), characters.padEnd(32, 'F'));
  }
  return undefined;
}

function buildNoteCondition(searchText: string): SQL {
  const literalText = normalizeText(searchText).replace(/[\\%_]/g, '\\$&');
  return like(keyGrants.normalizedNote, `%${literalText}%`);
}

/** Returns the newest keys that `searchText` refers to or whose note contains it. */
export function findKeys(
  database: Database,
  searchText: string,
  limit: number,
): Promise<KeyGrant[]> {
  return database
    .select()
    .from(keyGrants)
    .where(or(buildReferenceCondition(searchText), buildNoteCondition(searchText)))
    .orderBy(desc(keyGrants.id))
    .limit(limit);
}
