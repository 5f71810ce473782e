import type { Unsubscribe } from './Unsubscribe';

export const PRODUCT_IDS = ['monthly', 'quarterly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  productId: ProductId;
  /** The price of one billing period, in millionths of the currency unit. */
  priceMicros: number;
  /** ISO 4217. It follows the store account and can differ from the driver's currency. */
  currencyCode: string;
}

export interface Purchase {
  purchaseToken: string;
  productId: ProductId;
  state: 'purchased' | 'pending';
  /** The server acknowledges a purchase once it has recorded it. */
  isAcknowledged: boolean;
  isAutoRenewing: boolean;
}

export type ProductsResult =
  { status: 'success'; products: Product[] } | { status: 'unavailable' | 'error' };

export type PurchaseResult =
  | { status: 'success'; purchase: Purchase }
  | { status: 'pending' | 'cancelled' | 'already_owned' | 'unavailable' | 'error' };

export type RestoreResult =
  { status: 'success'; purchases: Purchase[] } | { status: 'unavailable' | 'error' };

/** No method rejects. `unavailable` means that the phone has no usable store. */
export interface BillingService {
  getProducts(): Promise<ProductsResult>;
  /** Resolves when the store's sheet closes. */
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Lists the store account's current subscriptions. It has no side effect. */
  restore(): Promise<RestoreResult>;
  /** Reports changes outside a `purchase` call, such as a pending payment that completes. */
  onPurchaseUpdate(listener: (purchase: Purchase) => void): Unsubscribe;
}
