import { eq } from 'drizzle-orm';
import type { Database } from '../database/createDatabase.js';
import { keyGrants, unboundGrants, type KeyGrant } from '../database/schema.js';
import { runTransaction, type Transaction } from '../database/transactions.js';
import { UsageError } from '../errors.js';
import { addDays } from '../time.js';
import { computeKeyExpiry } from './computeKeyExpiry.js';
import { buildReferenceCondition } from './findKeys.js';

type KeyChanges = Partial<Omit<KeyGrant, 'id'>>;

async function lockKey(transaction: Transaction, reference: string): Promise<KeyGrant> {
  const condition = buildReferenceCondition(reference);
  if (!condition) {
    throw new UsageError(
      'Expected a whole key (16 characters), its ending (4), a support ID (8) or id:N from "list".',
    );
  }
  const [grant, secondGrant] = await transaction
    .select()
    .from(keyGrants)
    .where(condition)
    .limit(2)
    .for('update');
  if (!grant) {
    throw new UsageError('No key matches. Search by note, ending or support ID with "list".');
  }
  if (secondGrant) {
    throw new UsageError(
      `More than one key matches. Run "list ${reference}" and pass the id:N of one of them.`,
    );
  }
  return grant;
}

/** Applies the result of `getChanges` to the one key that `reference` identifies. */
function changeKey(
  database: Database,
  reference: string,
  getChanges: (grant: KeyGrant, transaction: Transaction) => KeyChanges | Promise<KeyChanges>,
): Promise<KeyGrant> {
  return runTransaction(database, async transaction => {
    const grant = await lockKey(transaction, reference);
    const changes = await getChanges(grant, transaction);
    await transaction.update(keyGrants).set(changes).where(eq(keyGrants.id, grant.id));
    return { ...grant, ...changes };
  });
}

function assertNotRevoked(grant: KeyGrant): void {
  if (grant.revokedAt) {
    throw new UsageError(`Key id:${grant.id} is revoked. Issue a new key instead.`);
  }
}

export function revokeKey(database: Database, reference: string, now: Date): Promise<KeyGrant> {
  return changeKey(database, reference, grant => ({ revokedAt: grant.revokedAt ?? now }));
}

/** Adds `dayCount` usable days: none of them lies in the past or overlaps the device's other keys. */
export function extendKey(
  database: Database,
  reference: string,
  dayCount: number,
  now: Date,
): Promise<KeyGrant> {
  return changeKey(database, reference, async (grant, transaction) => {
    assertNotRevoked(grant);
    const durationDays = grant.durationDays + dayCount;
    if (!grant.expiresAt) {
      return { durationDays };
    }
    const expiresAt = grant.deviceId
      ? await computeKeyExpiry(transaction, grant.deviceId, dayCount, now)
      : addDays(grant.expiresAt > now ? grant.expiresAt : now, dayCount);
    return { durationDays, expiresAt };
  });
}

export function unbindKey(database: Database, reference: string, now: Date): Promise<KeyGrant> {
  return changeKey(database, reference, async (grant, transaction) => {
    assertNotRevoked(grant);
    const { deviceId, expiresAt } = grant;
    if (!deviceId || !expiresAt) {
      throw new UsageError(`Key id:${grant.id} is not bound to a phone.`);
    }
    await transaction
      .insert(unboundGrants)
      .values({ deviceId, kind: 'key', expiresAt, unboundAt: now });
    return { deviceId: null };
  });
}
