import { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useServices } from '../../hooks/useServices';
import {
  buySubscription,
  restoreSubscription,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../../redux/purchaseThunks';
import type { ProductId } from '../../services/BillingService';

type StoreRequest = { type: 'purchase'; productId: ProductId } | { type: 'restore' };

export interface StoreActions {
  runningType: StoreRequest['type'] | null;
  lastResult: { request: StoreRequest; outcome: PurchaseOutcome | RestoreOutcome } | null;
  sendRequest: (request: StoreRequest) => void;
}

const FAILURE_OUTCOMES: (PurchaseOutcome | RestoreOutcome)[] = [
  'store_error',
  'nothing_to_restore',
  'unreachable',
  'rate_limited',
];

/** Runs the driver's purchase or restore, one at a time, and keeps how the last one ended. */
export function useStoreActions(): StoreActions {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [runningType, setRunningType] = useState<StoreActions['runningType']>(null);
  const [lastResult, setLastResult] = useState<StoreActions['lastResult']>(null);

  async function runRequest(request: StoreRequest): Promise<void> {
    if (runningType) return;
    setRunningType(request.type);
    setLastResult(null);
    const outcome = await (request.type === 'purchase'
      ? dispatch(buySubscription(request.productId))
      : dispatch(restoreSubscription()));
    if (FAILURE_OUTCOMES.includes(outcome)) device.triggerHaptic('error');
    setRunningType(null);
    setLastResult({ request, outcome });
  }

  return { runningType, lastResult, sendRequest: request => void runRequest(request) };
}
