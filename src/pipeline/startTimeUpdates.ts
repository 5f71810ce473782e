import { GRACE_PERIOD_MS } from '../domain/licence/getAccess';
import { MINUTE_MS } from '../domain/time';
import { selectAccess } from '../redux/selectors/statusSelectors';
import { updateTime } from '../redux/sharedActions';
import type { CancelTimeout } from '../services/Clock';
import type { PipelineContext } from './PipelineContext';

/**
 * Dispatches `updateTime` at the start of each minute, at licence expiry and at the end of the grace
 * period. Tasks with long deadlines observe that time instead of scheduling their own timeouts.
 */
export function startTimeUpdates(context: PipelineContext): void {
  const { store, services } = context;
  let cancelTimeout: CancelTimeout | undefined;

  function publishTime(): void {
    const reading = services.clock.readTime();
    store.dispatch(updateTime(reading));

    const { remainingMs } = selectAccess(store.getState());
    const licenceDelaysMs = [remainingMs, remainingMs + GRACE_PERIOD_MS].filter(delay => delay > 0);
    const delayMs = Math.min(MINUTE_MS - (reading.wallTime % MINUTE_MS), ...licenceDelaysMs);
    cancelTimeout?.();
    cancelTimeout = context.scheduleTimeout(publishTime, delayMs);
  }

  publishTime();
  context.observeChanges(state => state.licence.claims, publishTime);
  // Timeouts are late after deep sleep, so the time is also published when the phone is in use.
  services.device.onForeground(context.catchErrors(publishTime));
}

/** Publishes the time if its timeout is overdue. */
export function publishOverdueTime({ store, services }: PipelineContext): void {
  const reading = services.clock.readTime();
  const publishedMinute = Math.floor(store.getState().device.time / MINUTE_MS);
  if (Math.floor(reading.wallTime / MINUTE_MS) !== publishedMinute) {
    store.dispatch(updateTime(reading));
  }
}
