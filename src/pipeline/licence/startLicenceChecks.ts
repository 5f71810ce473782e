import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { RootState } from '../../redux/AppStore';
import { checkLicence } from '../../redux/licenceThunks';
import { selectAccess } from '../../redux/selectors/statusSelectors';
import type { PipelineContext } from '../PipelineContext';

const CHECK_INTERVAL_MS = 6 * HOUR_MS;
const RETRY_INTERVAL_MS = 15 * MINUTE_MS;
const RENEWAL_INTERVAL_MS = 5 * MINUTE_MS;

/** `expiresAt` has passed, and the server has not yet said whether the licence was renewed. */
function selectIsExpiryUnconfirmed(state: RootState): boolean {
  return state.licence.claims?.state === 'active' && selectAccess(state).remainingMs <= 0;
}

/** The store can record a renewal some time after the old expiry. */
function selectIsRenewalExpected(state: RootState): boolean {
  const { kind, state: accessState, remainingMs } = selectAccess(state);
  const isRenewing = kind === 'subscription' && state.licence.isAutoRenewing;
  return isRenewing && accessState === 'expired' && remainingMs > -CHECK_INTERVAL_MS;
}

/** Checks now, periodically, on reconnect and at `expiresAt`. Resolves after the first check. */
export function startLicenceChecks({
  store,
  services,
  observeChanges,
}: PipelineContext): Promise<void> {
  let dueElapsedTime = 0;

  async function runCheck(): Promise<void> {
    const { elapsedTime } = services.clock.readTime();
    dueElapsedTime = elapsedTime + RETRY_INTERVAL_MS;
    const hasAnswer = await store.dispatch(checkLicence());
    if (!hasAnswer) return;
    const isRenewalExpected = selectIsRenewalExpected(store.getState());
    dueElapsedTime = elapsedTime + (isRenewalExpected ? RENEWAL_INTERVAL_MS : CHECK_INTERVAL_MS);
  }

  async function runCheckIf(isDue: boolean): Promise<void> {
    if (isDue) await runCheck();
  }

  observeChanges(
    state => state.device.time,
    () => runCheckIf(services.clock.readTime().elapsedTime >= dueElapsedTime),
  );
  observeChanges(state => state.device.isOnline, runCheckIf);
  observeChanges(selectIsExpiryUnconfirmed, runCheckIf);
  return runCheck();
}
