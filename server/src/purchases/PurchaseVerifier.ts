import type { ProductId } from '../api/schemas.js';

/** A subscription that gives access until `expiryTime`. */
export interface EntitledSubscription {
  status: 'entitled';
  productId: ProductId;
  expiryTime: Date;
  isAcknowledged: boolean;
  linkedPurchaseToken: string | null;
}

/** A purchase that gives no access. Only `expired` is final. */
export interface UnentitledSubscription {
  status: 'invalid' | 'pending' | 'suspended' | 'expired';
}

export type Subscription = EntitledSubscription | UnentitledSubscription;

/** Both methods reject with `StoreUnavailableError` when the store gives no usable response. */
export interface PurchaseVerifier {
  getSubscription: (purchaseToken: string) => Promise<Subscription>;
  acknowledgePurchase: (purchaseToken: string, productId: ProductId) => Promise<void>;
}
