import {
  formatFakePurchaseToken,
  getFakePurchaseExpiryMs,
  parseFakePurchaseToken,
} from '../../server/dev/fakePurchaseToken';
import type {
  BillingService,
  Product,
  ProductId,
  ProductsResult,
  Purchase,
  PurchaseResult,
  RestoreResult,
} from '../../src/services/BillingService';
import type { Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { getBackendTime, type BackendState } from '../server/BackendState';
import { Emitter } from './Emitter';

type PurchaseOutcome = 'success' | 'cancelled' | 'pending' | 'error';

/** `error`: every call fails. `unavailable`: the phone has no store. */
type StoreState = 'available' | 'error' | 'unavailable';

/** A store whose purchase tokens the in-memory server and the real server's dev entry accept. */
export class FakeBillingService implements BillingService {
  storeState: StoreState = 'available';
  /** How the purchase sheet ends. */
  outcome: PurchaseOutcome = 'success';
  /** How long each call takes on `clock`. */
  delayMs = 0;
  products: Product[] = [
    { productId: 'monthly', priceMicros: 5_000_000, currencyCode: 'JOD' },
    { productId: 'quarterly', priceMicros: 12_000_000, currencyCode: 'JOD' },
  ];
  private readonly purchaseEvents = new Emitter<Purchase>();

  constructor(
    private readonly clock: Clock,
    private readonly backend: BackendState,
  ) {}

  getProducts(): Promise<ProductsResult> {
    return this.callStore(() => ({ status: 'success', products: this.products }));
  }

  purchase(productId: ProductId): Promise<PurchaseResult> {
    return this.callStore((): PurchaseResult => {
      const isOwned = this.listPurchases().some(purchase => purchase.productId === productId);
      if (isOwned) return { status: 'already_owned' };
      if (this.outcome === 'success') {
        return { status: 'success', purchase: this.addPurchase(productId, 'purchased') };
      }
      if (this.outcome === 'pending') this.addPurchase(productId, 'pending');
      return { status: this.outcome };
    });
  }

  restore(): Promise<RestoreResult> {
    return this.callStore(() => ({ status: 'success', purchases: this.listPurchases() }));
  }

  onPurchaseUpdate(listener: (purchase: Purchase) => void): Unsubscribe {
    return this.purchaseEvents.addListener(listener);
  }

  /** The store account's purchases that have not expired. */
  listPurchases(): Purchase[] {
    const time = getBackendTime(this.backend, this.clock);
    return this.backend.storeAccount.purchases.filter(({ purchaseToken }) => {
      const details = parseFakePurchaseToken(purchaseToken);
      return details !== null && getFakePurchaseExpiryMs(details) > time;
    });
  }

  acknowledgePurchase(purchaseToken: string): void {
    this.updatePurchases(purchase =>
      purchase.purchaseToken === purchaseToken ? { ...purchase, isAcknowledged: true } : purchase,
    );
  }

  /** The store account bought this subscription on another phone. */
  addAcknowledgedPurchase(productId: ProductId): void {
    this.acknowledgePurchase(this.addPurchase(productId, 'purchased').purchaseToken);
  }

  completePendingPayments(): void {
    const pendingPurchases = this.listPurchases().filter(({ state }) => state === 'pending');
    this.cancelPendingPayments();
    pendingPurchases.forEach(({ productId }) =>
      this.purchaseEvents.emit(this.addPurchase(productId, 'purchased')),
    );
  }

  /** Like Google Play, this sends no update. */
  cancelPendingPayments(): void {
    this.updatePurchases(purchase => (purchase.state === 'pending' ? [] : purchase));
  }

  cancelRenewals(): void {
    this.updatePurchases(purchase => ({ ...purchase, isAutoRenewing: false }));
  }

  private updatePurchases(update: (purchase: Purchase) => Purchase | []): void {
    const { storeAccount } = this.backend;
    storeAccount.purchases = storeAccount.purchases.flatMap(update);
  }

  private addPurchase(productId: ProductId, state: Purchase['state']): Purchase {
    const { purchases } = this.backend.storeAccount;
    const purchaseToken = formatFakePurchaseToken({
      state: state === 'pending' ? 'pending' : 'active',
      productId,
      purchaseTimeMs: getBackendTime(this.backend, this.clock),
      nonce: String(purchases.length),
    });
    const purchase = {
      purchaseToken,
      productId,
      state,
      isAcknowledged: false,
      isAutoRenewing: true,
    };
    purchases.push(purchase);
    return purchase;
  }

  private async callStore<const Result>(
    getResult: () => Result,
  ): Promise<Result | { status: 'error' | 'unavailable' }> {
    if (this.delayMs > 0) {
      await new Promise<void>(resolve => this.clock.scheduleTimeout(resolve, this.delayMs));
    }
    return this.storeState === 'available' ? getResult() : { status: this.storeState };
  }
}
