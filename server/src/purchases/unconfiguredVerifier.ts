import { StoreUnavailableError } from '../errors.js';
import type { PurchaseVerifier } from './PurchaseVerifier.js';

function rejectCall(): Promise<never> {
  return Promise.reject(
    new StoreUnavailableError('PLAY_PACKAGE_NAME and PLAY_SERVICE_ACCOUNT_FILE are not set'),
  );
}

/** The verifier of a deployment without Google Play credentials. */
export const unconfiguredVerifier: PurchaseVerifier = {
  getSubscription: rejectCall,
  acknowledgePurchase: rejectCall,
};
