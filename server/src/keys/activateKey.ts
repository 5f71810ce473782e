import { eq } from 'drizzle-orm';
import type { KeyRequest } from '../api/schemas.js';
import type { Database } from '../database/createDatabase.js';
import { keyGrants } from '../database/schema.js';
import { runTransaction } from '../database/transactions.js';
import { RefusalError } from '../errors.js';
import { computeKeyExpiry } from './computeKeyExpiry.js';
import { hashKey } from './keyFormat.js';

export function activateKey(
  database: Database,
  { key, deviceId }: KeyRequest,
  now: Date,
): Promise<void> {
  return runTransaction(database, async transaction => {
    // The row lock decides between concurrent activations of one key.
    const [grant] = await transaction
      .select()
      .from(keyGrants)
      .where(eq(keyGrants.keyHash, hashKey(key)))
      .for('update');

    if (!grant) {
      throw new RefusalError('unknown');
    }
    if (grant.revokedAt) {
      throw new RefusalError('revoked');
    }
    if (grant.deviceId === deviceId) {
      return;
    }
    if (grant.deviceId) {
      throw new RefusalError('used_elsewhere');
    }

    const expiresAt =
      grant.expiresAt ?? (await computeKeyExpiry(transaction, deviceId, grant.durationDays, now));
    await transaction
      .update(keyGrants)
      .set({ deviceId, expiresAt, activatedAt: grant.activatedAt ?? now })
      .where(eq(keyGrants.id, grant.id));
  });
}
