import type {
  BillingService,
  ProductsResult,
  Purchase,
  PurchaseResult,
  RestoreResult,
} from '../../src/services/BillingService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Emitter } from './Emitter';

/** A phone without a store. */
export class FakeBillingService implements BillingService {
  private readonly purchaseEvents = new Emitter<Purchase>();

  getProducts(): Promise<ProductsResult> {
    return Promise.resolve({ status: 'unavailable' });
  }

  purchase(): Promise<PurchaseResult> {
    return Promise.resolve({ status: 'unavailable' });
  }

  restore(): Promise<RestoreResult> {
    return Promise.resolve({ status: 'unavailable' });
  }

  onPurchaseUpdate(listener: (purchase: Purchase) => void): Unsubscribe {
    return this.purchaseEvents.addListener(listener);
  }
}
