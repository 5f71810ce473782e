import type { HistoryPages } from '../../domain/history/historyPages';
import {
  findOffer,
  groupOffersByDay,
  listLatestOffers,
  type HistoryDay,
} from '../../domain/history/historyQueries';
import type { Outcome } from '../../domain/offer/Offer';
import type { RootState } from '../AppStore';
import { createBoundedSelector } from './createBoundedSelector';

export type OutcomeFilter = Outcome | 'all';

export function selectHistoryPages(state: RootState): HistoryPages {
  return state.history.pages;
}

/** This record is stored as `tap_failed`, but must be shown as pending. */
export function selectPendingOfferId(state: RootState): string | null {
  return state.pipeline.pendingOfferId;
}

export const selectHistoryDays = createBoundedSelector(
  [selectHistoryPages, selectPendingOfferId, (_state: RootState, filter: OutcomeFilter) => filter],
  (pages, pendingOfferId, filter): HistoryDay[] =>
    groupOffersByDay(
      pages,
      ({ id, outcome }) => filter === 'all' || (outcome === filter && id !== pendingOfferId),
    ),
);

export const selectLatestOffers = createBoundedSelector(
  [selectHistoryPages, (_state: RootState, offerCount: number) => offerCount],
  listLatestOffers,
);

export const selectOffer = createBoundedSelector(
  [selectHistoryPages, (_state: RootState, offerId: string) => offerId],
  findOffer,
);
