// The app's dev tooling imports this file too, so it must stay free of imports.

export type FakePurchaseState = 'active' | 'pending' | 'expired';
export type FakeProductId = 'monthly' | 'quarterly';

export interface FakePurchase {
  state: FakePurchaseState;
  productId: FakeProductId;
  purchaseTimeMs: number;
  /** Letters, digits, `_` and `-`. Distinguishes purchases made in the same millisecond. */
  nonce: string;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const DURATION_DAYS: Record<FakeProductId, number> = { monthly: 30, quarterly: 90 };
const TOKEN_PATTERN = /^fake\.(active|pending|expired)\.(monthly|quarterly)\.(\d{1,14})\.([\w-]+)$/;

export function formatFakePurchaseToken(purchase: FakePurchase): string {
  const { state, productId, purchaseTimeMs, nonce } = purchase;
  return ['fake', state, productId, purchaseTimeMs, nonce].join('.');
}

/** Returns null unless `token` has the form `fake.<state>.<productId>.<purchaseTimeMs>.<nonce>`. */
export function parseFakePurchaseToken(token: string): FakePurchase | null {
  const [, state, productId, purchaseTimeMs, nonce] = TOKEN_PATTERN.exec(token) ?? [];
  if (!nonce) {
    return null;
  }
  return {
    state: state as FakePurchaseState,
    productId: productId as FakeProductId,
    purchaseTimeMs: Number(purchaseTimeMs),
    nonce,
  };
}

/** Returns the time at which an `active` purchase stops giving access. */
export function getFakePurchaseExpiryMs(purchase: FakePurchase): number {
  return purchase.purchaseTimeMs + DURATION_DAYS[purchase.productId] * DAY_MS;
}
