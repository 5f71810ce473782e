import type { Logger } from 'pino';
import type { PurchaseRequest, RefusalReason } from '../api/schemas.js';
import type { Database } from '../database/createDatabase.js';
import { RefusalError } from '../errors.js';
import type { Clock } from '../time.js';
import {
  bindPurchase,
  markAcknowledged,
  saveStoreCheck,
  type StoreCheck,
} from './purchaseRecords.js';
import type { PurchaseVerifier, Subscription } from './PurchaseVerifier.js';

export interface PurchaseService {
  /** Binds a purchase that gives access to the device, and refuses any other. */
  verifyPurchase: (request: PurchaseRequest) => Promise<void>;
  /** Brings a recorded purchase up to date with the store. */
  recheckPurchase: (purchaseToken: string) => Promise<void>;
}

interface PurchaseServiceOptions {
  database: Database;
  purchaseVerifier: PurchaseVerifier;
  clock: Clock;
  logger: Logger;
}

function getRefusalReason({ status }: Subscription): RefusalReason {
  if (status === 'invalid') {
    return 'invalid_purchase';
  }
  return status === 'pending' ? 'payment_pending' : 'subscription_inactive';
}

export function createPurchaseService(options: PurchaseServiceOptions): PurchaseService {
  const { database, purchaseVerifier, clock, logger } = options;

  async function checkWithStore(purchaseToken: string): Promise<StoreCheck> {
    const checkedAt = clock.getCurrentTime();
    const subscription = await purchaseVerifier.getSubscription(purchaseToken);
    return { purchaseToken, subscription, checkedAt };
  }

  /**
   * Call this only after the record is committed: the store refunds an unacknowledged purchase,
   * which protects a driver whose record was lost. A failure leaves the record due for a recheck.
   */
  async function acknowledgeIfPending({ purchaseToken, subscription }: StoreCheck): Promise<void> {
    if (subscription.status !== 'entitled' || subscription.isAcknowledged) {
      return;
    }
    try {
      await purchaseVerifier.acknowledgePurchase(purchaseToken, subscription.productId);
      await markAcknowledged(database, purchaseToken);
    } catch (error) {
      logger.warn({ err: error }, 'purchase acknowledgement failed');
    }
  }

  return {
    verifyPurchase: async ({ purchaseToken, deviceId }) => {
      const check = await checkWithStore(purchaseToken);
      const { subscription, checkedAt } = check;
      if (subscription.status !== 'entitled' || subscription.expiryTime <= checkedAt) {
        await saveStoreCheck(database, check);
        throw new RefusalError(getRefusalReason(subscription));
      }
      await bindPurchase(database, { ...check, subscription }, deviceId);
      await acknowledgeIfPending(check);
    },

    recheckPurchase: async purchaseToken => {
      const check = await checkWithStore(purchaseToken);
      await saveStoreCheck(database, check);
      await acknowledgeIfPending(check);
    },
  };
}
