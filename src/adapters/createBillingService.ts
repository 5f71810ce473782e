import { PRODUCT_IDS, type BillingService, type ProductId } from '../services/BillingService';
import type { PlayStatus, Spec } from './specs/NativeBilling';
import { subscribeToNativeEvent } from './subscribeToNativeEvent';

function hasKnownProductId<Item extends { productId: string }>(
  item: Item,
): item is Item & { productId: ProductId } {
  return PRODUCT_IDS.some(productId => productId === item.productId);
}

function toQueryFailure(status: PlayStatus): { status: 'unavailable' | 'error' } {
  return { status: status === 'unavailable' ? 'unavailable' : 'error' };
}

export function createBillingService(nativeModule: Spec): BillingService {
  return {
    async getProducts() {
      const response = await nativeModule.queryProducts(PRODUCT_IDS);
      if (response.status !== 'success') return toQueryFailure(response.status);
      const products = response.products
        .filter(hasKnownProductId)
        .sort((a, b) => PRODUCT_IDS.indexOf(a.productId) - PRODUCT_IDS.indexOf(b.productId));
      // Google Play reports success even if it could fetch none of the products.
      return products.length > 0 ? { status: 'success', products } : { status: 'error' };
    },

    async purchase(productId) {
      const { status, purchases } = await nativeModule.launchPurchase(productId);
      if (status !== 'success') return { status };
      const purchase = purchases.find(hasKnownProductId);
      if (!purchase) return { status: 'error' };
      return purchase.state === 'pending' ? { status: 'pending' } : { status, purchase };
    },

    async restore() {
      const { status, purchases } = await nativeModule.queryPurchases();
      if (status !== 'success') return toQueryFailure(status);
      return { status, purchases: purchases.filter(hasKnownProductId) };
    },

    onPurchaseUpdate(listener) {
      nativeModule.connect();
      return subscribeToNativeEvent('LaqtaPurchaseUpdate', purchase => {
        if (hasKnownProductId(purchase)) listener(purchase);
      });
    },
  };
}
