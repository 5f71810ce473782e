import { z } from 'zod';
import { productIdSchema } from '../api/schemas.js';
import type { Subscription } from './PurchaseVerifier.js';

/** Every other state, such as ON_HOLD or PAUSED, is `suspended`. */
const STATUS_BY_STATE = new Map<string, Subscription['status']>([
  ['SUBSCRIPTION_STATE_ACTIVE', 'entitled'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'entitled'],
  ['SUBSCRIPTION_STATE_CANCELED', 'entitled'],
  ['SUBSCRIPTION_STATE_PENDING', 'pending'],
  ['SUBSCRIPTION_STATE_EXPIRED', 'expired'],
  ['SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED', 'expired'],
]);

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().nullish(),
  linkedPurchaseToken: z.string().nullish(),
  lineItems: z.array(z.unknown()).default([]),
});

/** Excludes other products, and the item of a deferred plan change, which has no expiry yet. */
const paidLineItemSchema = z.object({
  productId: productIdSchema,
  expiryTime: z.iso.datetime({ offset: true }).transform(text => new Date(text)),
});

/** Interprets a `SubscriptionPurchaseV2` resource. Throws if `body` is not one. */
export function parseGoogleSubscription(body: unknown): Subscription {
  const purchase = purchaseSchema.parse(body);
  const status = STATUS_BY_STATE.get(purchase.subscriptionState) ?? 'suspended';
  if (status !== 'entitled') {
    return { status };
  }

  const [latestLineItem] = purchase.lineItems
    .flatMap(lineItem => paidLineItemSchema.safeParse(lineItem).data ?? [])
    .sort((first, second) => second.expiryTime.getTime() - first.expiryTime.getTime());
  if (!latestLineItem) {
    return { status: 'invalid' };
  }

  return {
    status,
    ...latestLineItem,
    isAcknowledged: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    linkedPurchaseToken: purchase.linkedPurchaseToken ?? null,
  };
}
