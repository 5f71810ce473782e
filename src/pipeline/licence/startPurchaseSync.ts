import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { selectPurchaseStatus } from '../../redux/purchaseSlice';
import { applyPurchases, syncPurchases } from '../../redux/purchaseThunks';
import type { PipelineContext } from '../PipelineContext';

/** Finds a cancelled renewal in time for its expiry notices, even if the app is never opened. */
const SYNC_INTERVAL_MS = HOUR_MS;
const CONFIRMATION_RETRY_INTERVAL_MS = MINUTE_MS;

/** Follows the store account, so that a payment reaches the server with no screen open. */
export function startPurchaseSync(context: PipelineContext): void {
  const { store, services, catchErrors, observeChanges } = context;
  const runSync = catchErrors(() => store.dispatch(syncPurchases()));

  services.billing.onPurchaseUpdate(
    catchErrors(purchase => store.dispatch(applyPurchases([purchase]))),
  );
  services.device.onForeground(runSync);
  observeChanges(
    state => state.device.isOnline,
    isOnline => {
      if (isOnline) runSync();
    },
  );
  observeChanges(
    state => state.device.time,
    (time, previousTime) => {
      const isConfirming = selectPurchaseStatus(store.getState()) === 'confirming';
      const intervalMs = isConfirming ? CONFIRMATION_RETRY_INTERVAL_MS : SYNC_INTERVAL_MS;
      if (Math.floor(time / intervalMs) !== Math.floor(previousTime / intervalMs)) runSync();
    },
  );
  runSync();
}
