import { createSelector } from '@reduxjs/toolkit';
import { getAccess, type Access } from '../../domain/licence/getAccess';
import { getLicenceTime } from '../../domain/licence/licenceClock';
import { SOURCES, type Source } from '../../domain/offer/Offer';
import { isSourceEnabled } from '../../domain/settings/Settings';
import { getStatus } from '../../domain/status/getStatus';
import type { Status } from '../../domain/status/Status';
import type { ClockReading } from '../../domain/time';
import type { RootState } from '../AppStore';
import { REQUIRED_KEYS } from '../persistence/persistConfigs';
import { PARSE_ERROR_THRESHOLD } from '../pipelineSlice';

/** `failed`: required stored state is unreadable; `retryStorage` reads it again. */
export function selectLaunchState({ device, storage }: RootState): 'loading' | 'failed' | 'ready' {
  if (device.isReady) return 'ready';
  return REQUIRED_KEYS.some(key => storage.loadStates[key] === 'failed') ? 'failed' : 'loading';
}

/** As of the last `updateTime`. */
export const selectAccess = createSelector(
  [(state: RootState) => state.licence],
  ({ claims, clock, isAutoRenewing }): Access =>
    getAccess(claims, clock?.checkpointTime ?? Infinity, isAutoRenewing),
);

/** As of `reading`. A decision uses this, because no time update runs in deep sleep. */
export function selectHasAccessAt({ licence }: RootState, reading: ClockReading): boolean {
  const { claims, clock, isAutoRenewing } = licence;
  return !!clock && getAccess(claims, getLicenceTime(clock, reading), isAutoRenewing).isGranted;
}

/** An enabled driver app whose last offers were all unreadable. */
export function selectUnreadableSource({ settings, pipeline }: RootState): Source | null {
  const isUnreadable = (source: Source): boolean =>
    isSourceEnabled(settings, source) &&
    pipeline.lastOffers[source].filter(offer => offer.isParseError).length >= PARSE_ERROR_THRESHOLD;
  return SOURCES.find(isUnreadable) ?? null;
}

/** The `receivedAt` of the source's last offer. */
export function selectLastOfferTime(state: RootState, source: Source): string | null {
  return state.pipeline.lastOffers[source].at(-1)?.receivedAt ?? null;
}

export function selectStatus(state: RootState): Status {
  return getStatus({
    serviceState: state.device.serviceState,
    settings: state.settings,
    rule: state.rule,
    hasAccess: selectAccess(state).isGranted,
    installedSources: state.device.installedApps.map(app => app.source),
    hasUnreadableSource: selectUnreadableSource(state) !== null,
  });
}
