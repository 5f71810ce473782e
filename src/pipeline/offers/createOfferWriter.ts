import type { Offer } from '../../domain/offer/Offer';
import type { RecentOffer } from '../../domain/offer/RecentOffer';
import type { RootState } from '../../redux/AppStore';
import { updateOffer } from '../../redux/historySlice';
import { setRecentOffers } from '../../redux/pipelineSlice';
import { deleteOffer, recordOffer } from '../../redux/sharedActions';
import type { PipelineContext } from '../PipelineContext';

export type WriteOffers = (offers: readonly RecentOffer[], pendingOfferId: string | null) => void;

function isSaved(offer: RecentOffer, saved: RecentOffer | undefined): boolean {
  return (
    offer.record === saved?.record &&
    offer.isTapped === saved.isTapped &&
    offer.isVisible === saved.isVisible
  );
}

function isHistoryComplete({ storage, history }: RootState): boolean {
  return storage.loadStates.history === 'loaded' && history.unreadablePageCount === 0;
}

/** The returned function dispatches whatever has changed since its last call. */
export function createOfferWriter({ store, observeValue }: PipelineContext): WriteOffers {
  const writtenRecords = new WeakMap<RecentOffer, Offer>();
  /** The previous process's records. One is not added while an unread page may already hold it. */
  const restoredRecords = new Map(
    store.getState().pipeline.recentOffers.map(({ record }) => [record.id, record]),
  );

  function writeRestoredRecords(): void {
    const records = [...restoredRecords.values()];
    const canAdd = isHistoryComplete(store.getState());
    if (canAdd) restoredRecords.clear();
    records.forEach(record => store.dispatch(canAdd ? recordOffer(record) : updateOffer(record)));
  }

  function writeRecord(offer: RecentOffer): void {
    const { record } = offer;
    const writtenRecord = writtenRecords.get(offer);
    if (record === writtenRecord) return;
    writtenRecords.set(offer, record);
    if (writtenRecord && writtenRecord.id !== record.id) {
      restoredRecords.delete(writtenRecord.id);
      store.dispatch(deleteOffer(writtenRecord));
    }
    if (restoredRecords.has(record.id)) {
      restoredRecords.set(record.id, record);
      writeRestoredRecords();
    } else {
      store.dispatch(recordOffer(record));
    }
  }

  observeValue(state => state.storage.loadStates.history, writeRestoredRecords);

  return (allOffers, pendingOfferId) => {
    const saved = store.getState().pipeline;
    // A written offer that the store no longer has was cleared by the driver, and stays cleared.
    const offers = allOffers.filter(
      offer =>
        offer.record !== writtenRecords.get(offer) ||
        saved.recentOffers.some(({ record }) => record === offer.record),
    );
    const isUnchanged =
      pendingOfferId === saved.pendingOfferId &&
      offers.length === saved.recentOffers.length &&
      offers.every((offer, index) => isSaved(offer, saved.recentOffers[index]));
    if (!isUnchanged) {
      // This write precedes history's, so that no stored record is unknown to the next process.
      const recentOffers = offers.map(offer => ({ ...offer }));
      store.dispatch(setRecentOffers({ recentOffers, pendingOfferId }));
    }
    offers.forEach(writeRecord);
  };
}
