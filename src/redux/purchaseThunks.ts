import type { PurchaseRefusal } from '../api/apiTypes';
import type { RequestFailure } from '../api/createLicenceApi';
import type { ProductId, Purchase } from '../services/BillingService';
import type { AppThunk, RootState } from './AppStore';
import { acceptPurchase, setAutoRenewing } from './licenceSlice';
import { checkLicence, requestGrant, type GrantOutcome } from './licenceThunks';
import { selectPurchaseStatus, setPurchaseStatus, type PurchaseStatus } from './purchaseSlice';
import { selectAccess } from './selectors/statusSelectors';

/** After `submitted`, `PurchaseStatus` tells what became of the payment. */
export type PurchaseOutcome = 'subscribed' | 'submitted' | 'cancelled' | 'store_error';
export type RestoreOutcome = 'subscribed' | 'nothing_to_restore' | 'store_error' | RequestFailure;

type VerificationOutcome = GrantOutcome<PurchaseRefusal>;

const STATUS_AFTER_VERIFICATION: Record<VerificationOutcome, PurchaseStatus> = {
  granted: 'owned',
  payment_pending: 'pending',
  unreachable: 'confirming',
  rate_limited: 'confirming',
  invalid_purchase: 'refused',
  subscription_inactive: 'none',
  expired: 'none',
};

function isPaid(purchase: Purchase): boolean {
  return purchase.state === 'purchased';
}

/** The store's cache on the phone can report the server's acknowledgement late. */
function isAccepted({ licence }: RootState, purchase: Purchase): boolean {
  return purchase.isAcknowledged || purchase.purchaseToken === licence.acceptedPurchaseToken;
}

/** Binds the purchase to this phone, which ends its access on any other. */
function verifyPurchase(purchase: Purchase): AppThunk<Promise<VerificationOutcome>> {
  return async dispatch => {
    const outcome = await dispatch(requestGrant(api => api.verifyPurchase(purchase)));
    if (outcome === 'granted') dispatch(acceptPurchase(purchase));
    return outcome;
  };
}

function confirmPurchase(purchase: Purchase): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(setPurchaseStatus('confirming'));
    const outcome = await dispatch(verifyPurchase(purchase));
    // A concurrent attempt may have succeeded while this one was failing.
    if (selectPurchaseStatus(getState()) === 'owned') return;
    dispatch(setPurchaseStatus(STATUS_AFTER_VERIFICATION[outcome]));
  };
}

/** Asks whether an accepted purchase is this phone's, without moving it here. */
function checkAcceptedPurchase(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectPurchaseStatus(getState()) === 'confirming') {
      const hasAnswer = await dispatch(checkLicence());
      if (hasAnswer) dispatch(setPurchaseStatus('owned'));
      return;
    }
    dispatch(setPurchaseStatus('owned'));
    if (!selectAccess(getState()).isGranted) await dispatch(checkLicence());
  };
}

/** Takes in what the store reports. Only a purchase that no phone has claimed goes to the server. */
export function applyPurchases(purchases: Purchase[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const paidPurchases = purchases.filter(isPaid);
    if (paidPurchases.length === 0) {
      dispatch(setPurchaseStatus(purchases.length > 0 ? 'pending' : 'none'));
      return;
    }
    dispatch(setAutoRenewing(paidPurchases.some(purchase => purchase.isAutoRenewing)));
    const newPurchase = paidPurchases.find(purchase => !isAccepted(getState(), purchase));
    await dispatch(newPurchase ? confirmPurchase(newPurchase) : checkAcceptedPurchase());
  };
}

export function syncPurchases(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.billing.restore();
    if (result.status === 'success') await dispatch(applyPurchases(result.purchases));
  };
}

export function buySubscription(productId: ProductId): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { services }) => {
    const result = await services.billing.purchase(productId);
    switch (result.status) {
      case 'success':
        await dispatch(applyPurchases([result.purchase]));
        return selectPurchaseStatus(getState()) === 'owned' ? 'subscribed' : 'submitted';
      case 'pending':
        dispatch(setPurchaseStatus('pending'));
        return 'submitted';
      case 'cancelled':
        return 'cancelled';
      case 'already_owned':
      case 'unavailable':
      case 'error':
        // The sheet can also end in an error after the payment went through.
        await dispatch(syncPurchases());
        return selectPurchaseStatus(getState()) === 'none' ? 'store_error' : 'submitted';
    }
  };
}

/** Moves the store account's subscription to this phone. Dispatch it only at the driver's request. */
export function restoreSubscription(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.billing.restore();
    if (result.status !== 'success') return 'store_error';
    const outcomes = await Promise.all(
      result.purchases.filter(isPaid).map(purchase => dispatch(verifyPurchase(purchase))),
    );
    if (outcomes.includes('granted')) return 'subscribed';
    if (outcomes.includes('unreachable')) return 'unreachable';
    if (outcomes.includes('rate_limited')) return 'rate_limited';
    await dispatch(applyPurchases(result.purchases.filter(purchase => !isPaid(purchase))));
    return 'nothing_to_restore';
  };
}
