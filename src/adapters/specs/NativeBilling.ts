import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type PlayStatus = 'success' | 'cancelled' | 'already_owned' | 'unavailable' | 'error';
export type PlayProduct = { productId: string; priceMicros: number; currencyCode: string };
export type PlayPurchase = {
  purchaseToken: string;
  productId: string;
  state: 'purchased' | 'pending';
  isAcknowledged: boolean;
  isAutoRenewing: boolean;
};
type ProductsResponse = { status: PlayStatus; products: PlayProduct[] };
type PurchasesResponse = { status: PlayStatus; purchases: PlayPurchase[] };

/** A failure is a `status`; no promise rejects. */
export interface Spec extends TurboModule {
  /** `LaqtaPurchaseUpdate` events need a connection. The other methods connect on demand. */
  connect(): void;
  queryProducts(productIds: readonly string[]): Promise<ProductsResponse>;
  queryPurchases(): Promise<PurchasesResponse>;
  launchPurchase(productId: string): Promise<PurchasesResponse>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LaqtaBilling');
