import { and, eq, isNull } from 'drizzle-orm';
import { keyGrants, trialClaims } from '../database/schema.js';
import { acquireLock, type Transaction } from '../database/transactions.js';
import { addDays } from '../time.js';

/**
 * Returns the end of `dayCount` days that start when the device's trial and key time runs out.
 * The device stays locked until `transaction` ends, so that two keys never cover the same days.
 */
export async function computeKeyExpiry(
  transaction: Transaction,
  deviceId: string,
  dayCount: number,
  now: Date,
): Promise<Date> {
  await acquireLock(transaction, `device:${deviceId}`);
  const grants = await transaction
    .select({ expiresAt: keyGrants.expiresAt })
    .from(keyGrants)
    .where(and(eq(keyGrants.deviceId, deviceId), isNull(keyGrants.revokedAt)))
    .unionAll(
      transaction
        .select({ expiresAt: trialClaims.expiresAt })
        .from(trialClaims)
        .where(eq(trialClaims.deviceId, deviceId)),
    );
  const startMs = Math.max(now.getTime(), ...grants.map(grant => grant.expiresAt?.getTime() ?? 0));
  return addDays(new Date(startMs), dayCount);
}
