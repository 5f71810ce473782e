import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;

export const trialClaims = pgTable('trial_claims', {
  phone: text('phone').primaryKey(),
  deviceId: uuid('device_id').notNull().unique(),
  startedAt: timestamp('started_at', TIMESTAMP_OPTIONS).notNull(),
  expiresAt: timestamp('expires_at', TIMESTAMP_OPTIONS).notNull(),
});

export const keyGrants = pgTable(
  'key_grants',
  {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    keyHash: text('key_hash').notNull().unique(),
    keyEnding: text('key_ending').notNull(),
    durationDays: integer('duration_days').notNull(),
    note: text('note').notNull().default(''),
    /** `note` after `normalizeText`, which searches compare against. */
    normalizedNote: text('normalized_note').notNull().default(''),
    issuedAt: timestamp('issued_at', TIMESTAMP_OPTIONS).notNull().defaultNow(),
    /** Null before activation and after an unbind. */
    deviceId: uuid('device_id'),
    /** Set with `expiresAt` by the first activation. An unbind keeps both. */
    activatedAt: timestamp('activated_at', TIMESTAMP_OPTIONS),
    expiresAt: timestamp('expires_at', TIMESTAMP_OPTIONS),
    revokedAt: timestamp('revoked_at', TIMESTAMP_OPTIONS),
  },
  table => [index().on(table.deviceId), index().on(table.keyEnding)],
);

export const purchaseRecords = pgTable(
  'purchase_records',
  {
    purchaseToken: text('purchase_token').primaryKey(),
    productId: text('product_id').notNull(),
    deviceId: uuid('device_id').notNull(),
    /** The end of access. A refund or suspension moves it back to the time of that check. */
    expiryTime: timestamp('expiry_time', TIMESTAMP_OPTIONS).notNull(),
    isAcknowledged: boolean('is_acknowledged').notNull(),
    /** The store will never renew this purchase, so it needs no further checks. */
    isFinallyExpired: boolean('is_finally_expired').notNull().default(false),
    /** The earlier purchase that this one replaces, which may have no record. */
    linkedPurchaseToken: text('linked_purchase_token'),
    supersededAt: timestamp('superseded_at', TIMESTAMP_OPTIONS),
    checkedAt: timestamp('checked_at', TIMESTAMP_OPTIONS).notNull(),
  },
  table => [index().on(table.deviceId), index().on(table.linkedPurchaseToken)],
);

export const transferableKind = pgEnum('transferable_kind', ['key', 'subscription']);

/** Grants taken from a device by an unbind or a restore, so that it gets `revoked`, not `none`. */
export const unboundGrants = pgTable(
  'unbound_grants',
  {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    deviceId: uuid('device_id').notNull(),
    kind: transferableKind('kind').notNull(),
    expiresAt: timestamp('expires_at', TIMESTAMP_OPTIONS).notNull(),
    unboundAt: timestamp('unbound_at', TIMESTAMP_OPTIONS).notNull(),
  },
  table => [index().on(table.deviceId)],
);

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});

export type KeyGrant = typeof keyGrants.$inferSelect;
