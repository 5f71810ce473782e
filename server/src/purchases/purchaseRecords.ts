import { and, eq, isNull, lte, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Database } from '../database/createDatabase.js';
import { purchaseRecords, unboundGrants } from '../database/schema.js';
import { acquireLock, runTransaction, type Transaction } from '../database/transactions.js';
import { RefusalError } from '../errors.js';
import type { EntitledSubscription, Subscription } from './PurchaseVerifier.js';

/** What the store reported for `purchaseToken` in response to a request sent at `checkedAt`. */
export interface StoreCheck<Result extends Subscription = Subscription> {
  purchaseToken: string;
  subscription: Result;
  checkedAt: Date;
}

/** Builds the condition under which a purchase record must be checked with the store again. */
export function buildRecheckCondition(now: Placeholder): SQL {
  const { isFinallyExpired, supersededAt, isAcknowledged, expiryTime, checkedAt } = purchaseRecords;
  return sql`
    not ${isFinallyExpired} and ${supersededAt} is null
    and (not ${isAcknowledged} or ${expiryTime} <= ${now} or ${checkedAt} + interval '6 hours' < ${now})
  `;
}

function getCheckColumns(check: StoreCheck): PgUpdateSetSource<typeof purchaseRecords> {
  const { subscription, checkedAt } = check;
  if (subscription.status === 'entitled') {
    const { productId, expiryTime, isAcknowledged } = subscription;
    return { checkedAt, productId, expiryTime, isAcknowledged, isFinallyExpired: false };
  }
  return {
    checkedAt,
    expiryTime: sql`least(${purchaseRecords.expiryTime}, ${checkedAt})`,
    isFinallyExpired: subscription.status === 'expired',
  };
}

/** Updates the purchase's record, unless it has none or already holds a later check. */
export async function saveStoreCheck(
  database: Database | Transaction,
  check: StoreCheck,
): Promise<void> {
  await database
    .update(purchaseRecords)
    .set(getCheckColumns(check))
    .where(
      and(
        eq(purchaseRecords.purchaseToken, check.purchaseToken),
        lte(purchaseRecords.checkedAt, check.checkedAt),
      ),
    );
}

export async function markAcknowledged(database: Database, purchaseToken: string): Promise<void> {
  await database
    .update(purchaseRecords)
    .set({ isAcknowledged: true })
    .where(eq(purchaseRecords.purchaseToken, purchaseToken));
}

/** A row lock would not do: the purchase may have no record yet. */
function lockPurchase(transaction: Transaction, purchaseToken: string): Promise<void> {
  return acquireLock(transaction, `purchase:${purchaseToken}`);
}

async function isSuperseded(transaction: Transaction, purchaseToken: string): Promise<boolean> {
  const isSuccessor = eq(purchaseRecords.linkedPurchaseToken, purchaseToken);
  return (await transaction.$count(purchaseRecords, isSuccessor)) > 0;
}

async function supersedePurchase(
  transaction: Transaction,
  purchaseToken: string,
  supersededAt: Date,
): Promise<void> {
  await lockPurchase(transaction, purchaseToken);
  await transaction
    .update(purchaseRecords)
    .set({ supersededAt })
    .where(
      and(eq(purchaseRecords.purchaseToken, purchaseToken), isNull(purchaseRecords.supersededAt)),
    );
}

async function assignDevice(
  transaction: Transaction,
  { purchaseToken, subscription, checkedAt }: StoreCheck<EntitledSubscription>,
  deviceId: string,
): Promise<void> {
  const hasToken = eq(purchaseRecords.purchaseToken, purchaseToken);
  const [record] = await transaction.select().from(purchaseRecords).where(hasToken);

  if (!record) {
    await transaction
      .insert(purchaseRecords)
      .values({ ...subscription, purchaseToken, deviceId, checkedAt });
    return;
  }

  await saveStoreCheck(transaction, { purchaseToken, subscription, checkedAt });
  if (record.deviceId !== deviceId) {
    await transaction.update(purchaseRecords).set({ deviceId }).where(hasToken);
    await transaction.insert(unboundGrants).values({
      deviceId: record.deviceId,
      kind: 'subscription',
      expiresAt: record.expiryTime,
      unboundAt: checkedAt,
    });
  }
}

/** Records the purchase for `deviceId` alone, and ends the purchase that it replaces. */
export function bindPurchase(
  database: Database,
  check: StoreCheck<EntitledSubscription>,
  deviceId: string,
): Promise<void> {
  const { purchaseToken, subscription, checkedAt } = check;
  return runTransaction(database, async transaction => {
    await lockPurchase(transaction, purchaseToken);
    if (await isSuperseded(transaction, purchaseToken)) {
      throw new RefusalError('subscription_inactive');
    }
    await assignDevice(transaction, check, deviceId);
    if (subscription.linkedPurchaseToken) {
      await supersedePurchase(transaction, subscription.linkedPurchaseToken, checkedAt);
    }
  });
}
