import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Database } from '../database/createDatabase.js';
import { keyGrants, purchaseRecords, trialClaims, unboundGrants } from '../database/schema.js';
import { buildRecheckCondition } from '../purchases/purchaseRecords.js';
import type { Grant } from './selectLicence.js';

export interface StoredGrant extends Grant {
  /** The purchase token of a subscription that is due for a recheck with the store. */
  duePurchaseToken: string | null;
}

type GrantQuery = (deviceId: string, now: Date) => Promise<StoredGrant[]>;
type GrantColumns = { [Field in keyof StoredGrant]: SQL<StoredGrant[Field]> };

/** Gives every branch of the union the same columns, in the same order. */
function buildColumns(
  kind: SQLWrapper,
  expiresAt: SQLWrapper,
  revokedAt: SQLWrapper = sql`null::timestamptz`,
  duePurchaseToken: SQLWrapper = sql`null::text`,
): GrantColumns {
  return {
    kind: sql`${kind}::text`,
    expiresAt: sql`${expiresAt}`.mapWith(keyGrants.expiresAt),
    revokedAt: sql`${revokedAt}`.mapWith(keyGrants.revokedAt),
    duePurchaseToken: sql`${duePurchaseToken}`,
  };
}

/** Prepares one statement that reads all grants of a device, so a check costs one round trip. */
export function prepareGrantQuery(database: Database): GrantQuery {
  const deviceIdParameter = sql.placeholder('deviceId');
  const isRecheckDue = buildRecheckCondition(sql.placeholder('now'));

  const trials = database
    .select(buildColumns(sql`'trial'`, trialClaims.expiresAt))
    .from(trialClaims)
    .where(eq(trialClaims.deviceId, deviceIdParameter));
  const keys = database
    .select(buildColumns(sql`'key'`, keyGrants.expiresAt, keyGrants.revokedAt))
    .from(keyGrants)
    .where(eq(keyGrants.deviceId, deviceIdParameter));
  const subscriptions = database
    .select(
      buildColumns(
        sql`'subscription'`,
        purchaseRecords.expiryTime,
        purchaseRecords.supersededAt,
        sql`case when ${isRecheckDue} then ${purchaseRecords.purchaseToken} end`,
      ),
    )
    .from(purchaseRecords)
    .where(eq(purchaseRecords.deviceId, deviceIdParameter));
  const unbound = database
    .select(buildColumns(unboundGrants.kind, unboundGrants.expiresAt, unboundGrants.unboundAt))
    .from(unboundGrants)
    .where(eq(unboundGrants.deviceId, deviceIdParameter));

  const statement = unionAll(trials, keys, subscriptions, unbound).prepare('find_device_grants');
  return (deviceId, now) => statement.execute({ deviceId, now });
}
