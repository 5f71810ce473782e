import type { Offer } from '../../domain/offer/Offer';
import type { RecentOffer } from '../../domain/offer/RecentOffer';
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

/** The returned function dispatches whatever has changed since its last call. */
export function createOfferWriter({ store, observeChanges }: PipelineContext): WriteOffers {
  const writtenRecords = new WeakMap<RecentOffer, Offer>();
  /** These records are in pages that may still be loading, so they are replaced and never added. */
  const restoredRecords = new Map(
    store.getState().pipeline.recentOffers.map(({ record }) => [record.id, record]),
  );

  function writeRecord(offer: RecentOffer): void {
    const { record } = offer;
    const writtenRecord = writtenRecords.get(offer);
    if (record === writtenRecord) return;
    writtenRecords.set(offer, record);
    if (writtenRecord && writtenRecord.id !== record.id) store.dispatch(deleteOffer(writtenRecord));
    if (restoredRecords.has(record.id)) {
      restoredRecords.set(record.id, record);
      store.dispatch(updateOffer(record));
    } else {
      store.dispatch(recordOffer(record));
    }
  }

  observeChanges(
    state => state.storage.loadStates.history,
    () => restoredRecords.forEach(record => store.dispatch(updateOffer(record))),
  );

  return (offers, pendingOfferId) => {
    const saved = store.getState().pipeline;
    const isUnchanged =
      pendingOfferId === saved.pendingOfferId &&
      offers.length === saved.recentOffers.length &&
      offers.every((offer, index) => isSaved(offer, saved.recentOffers[index]));
    if (isUnchanged) return;
    // This write precedes history's, so that no stored record is unknown to the next process.
    store.dispatch(
      setRecentOffers({ recentOffers: offers.map(offer => ({ ...offer })), pendingOfferId }),
    );
    offers.forEach(writeRecord);
  };
}
