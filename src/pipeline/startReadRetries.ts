import { MINUTE_MS } from '../domain/time';
import { selectLaunchState } from '../redux/selectors/statusSelectors';
import { retryStorage } from '../redux/storageSlice';
import type { CancelTimeout } from '../services/Clock';
import type { PipelineContext } from './PipelineContext';

/** Retries a failed launch each minute, because after a reboot no UI is open to offer Retry. */
export function startReadRetries({
  store,
  observeChanges,
  scheduleTimeout,
}: PipelineContext): void {
  let cancelRetry: CancelTimeout | undefined;
  observeChanges(selectLaunchState, launchState => {
    cancelRetry?.();
    if (launchState === 'failed') {
      cancelRetry = scheduleTimeout(() => store.dispatch(retryStorage()), MINUTE_MS);
    }
  });
}
