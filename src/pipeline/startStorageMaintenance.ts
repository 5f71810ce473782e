import { HOUR_MS } from '../domain/time';
import { pruneHistory } from '../redux/historyThunks';
import { retryFailedWrites } from '../redux/storageSlice';
import type { PipelineContext } from './PipelineContext';

/** Prunes history each hour, and retries failed writes each minute. */
export function startStorageMaintenance(context: PipelineContext): void {
  const { store, services } = context;

  function runPruning(): Promise<void> {
    return store
      .dispatch(pruneHistory())
      .catch(() => services.logger.warn('pruneHistory failed and runs again within an hour'));
  }

  context.observeValue(state => Math.floor(state.device.time / HOUR_MS), runPruning);
  context.observeChanges(state => state.licence.lastCheckedAt, runPruning);
  context.observeChanges(
    state => state.device.time,
    () => store.dispatch(retryFailedWrites()),
  );
}
