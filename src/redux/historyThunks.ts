import { getRetentionCutoff } from '../domain/history/getRetentionCutoff';
import { getUtcDay } from '../domain/history/historyPages';
import { toIsoString } from '../domain/time';
import type { AppThunk } from './AppStore';
import { loadCaptures } from './captureSlice';
import { deleteOffersBefore } from './historySlice';
import { deleteAllOffers } from './sharedActions';

/** Deletes the records that are past retention. Without a server time, no age is trusted. */
export function pruneHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    await persistence.waitUntilRead('history');
    const { licence, device } = getState();
    if (!licence.lastCheckedAt) return;

    const cutoff = toIsoString(getRetentionCutoff(device.time, Date.parse(licence.lastCheckedAt)));
    dispatch(deleteOffersBefore(cutoff));
    const pageKeys = await persistence.historyStorage.listPageKeys();
    const expiredKeys = pageKeys.filter(key => getUtcDay(key) < getUtcDay(cutoff));
    if (expiredKeys.length > 0) await persistence.historyStorage.removePages(expiredKeys);
  };
}

/** Deletes every record, ride notification and capture. Rejects if storage refuses. */
export function clearHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, persistence }) => {
    await persistence.waitUntilRead('history');
    const storedKeys = await persistence.historyStorage.listPageKeys();
    // An offer can start a page while the stored keys are being listed.
    const loadedKeys = getState().history.pages.map(({ key }) => key);
    dispatch(deleteAllOffers());
    try {
      await persistence.historyStorage.removePages([...new Set([...storedKeys, ...loadedKeys])]);
    } catch (error) {
      // The records are still stored, so History must not look empty.
      await persistence.reloadKey('history');
      throw error;
    }
    services.notifications.cancelRides();
    await services.captureStorage.deleteAllCaptures();
    await dispatch(loadCaptures());
  };
}
