import type { PurchaseVerifier, Subscription } from '../src/purchases/PurchaseVerifier.js';
import { getFakePurchaseExpiryMs, parseFakePurchaseToken } from './fakePurchaseToken.js';

function decodeSubscription(purchaseToken: string): Subscription {
  const purchase = parseFakePurchaseToken(purchaseToken);
  if (!purchase) {
    return { status: 'invalid' };
  }
  if (purchase.state !== 'active') {
    return { status: purchase.state };
  }
  return {
    status: 'entitled',
    productId: purchase.productId,
    expiryTime: new Date(getFakePurchaseExpiryMs(purchase)),
    isAcknowledged: false,
    linkedPurchaseToken: null,
  };
}

/** A stateless store: the token itself describes the purchase. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  getSubscription: purchaseToken => Promise.resolve(decodeSubscription(purchaseToken)),
  acknowledgePurchase: () => Promise.resolve(),
};
