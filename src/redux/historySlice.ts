import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import {
  removeOffer,
  removeOffersBefore,
  replaceOffer,
  upsertOffer,
  type HistoryPages,
} from '../domain/history/historyPages';
import type { Offer } from '../domain/offer/Offer';
import { deleteAllOffers, deleteOffer, recordOffer } from './sharedActions';

export interface HistoryState {
  pages: HistoryPages;
  /** Stored pages that could not be read. They stay in storage until they are pruned or cleared. */
  unreadablePageCount: number;
}

const initialState: HistoryState = { pages: [], unreadablePageCount: 0 };

/** Replaces the record with the same ID, and adds none. */
export const updateOffer = createAction<Offer>('history/updateOffer');

/** The payload is an ISO time. */
export const deleteOffersBefore = createAction<string>('history/deleteOffersBefore');

function reducePages(pages: HistoryPages, action: UnknownAction): HistoryPages {
  if (recordOffer.match(action)) return upsertOffer(pages, action.payload);
  if (updateOffer.match(action)) return replaceOffer(pages, action.payload);
  if (deleteOffer.match(action)) return removeOffer(pages, action.payload);
  if (deleteOffersBefore.match(action)) return removeOffersBefore(pages, action.payload);
  return pages;
}

/** A plain reducer, because `createSlice` would make Immer traverse every loaded offer. */
export function reduceHistory(state = initialState, action: UnknownAction): HistoryState {
  if (deleteAllOffers.match(action)) return initialState;
  const pages = reducePages(state.pages, action);
  return pages === state.pages ? state : { ...state, pages };
}
