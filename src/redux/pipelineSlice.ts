import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Source } from '../domain/offer/Offer';
import type { RecentOffer } from '../domain/offer/RecentOffer';
import { deleteAllOffers, recordOffer } from './sharedActions';

/** This many consecutive `parse_error` records mean that a driver app cannot be read. */
export const PARSE_ERROR_THRESHOLD = 3;

interface OfferSummary {
  id: string;
  receivedAt: string;
  isParseError: boolean;
}

interface RecentOfferState {
  recentOffers: RecentOffer[];
  /** The record whose tap awaits confirmation. History holds it as `tap_failed` meanwhile. */
  pendingOfferId: string | null;
}

/** What the pipeline must know after a restart, without waiting for history to load. */
export interface PipelineState extends RecentOfferState {
  /** The last `PARSE_ERROR_THRESHOLD` offers of each source, oldest first. */
  lastOffers: Record<Source, OfferSummary[]>;
}

const initialState: PipelineState = {
  recentOffers: [],
  pendingOfferId: null,
  lastOffers: { A: [], B: [] },
};

export const pipelineSlice = createSlice({
  name: 'pipeline',
  initialState,
  reducers: {
    setRecentOffers: (state, { payload }: PayloadAction<RecentOfferState>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(recordOffer, ({ lastOffers }, { payload: { id, source, receivedAt, reason } }) => {
        const otherOffers = lastOffers[source].filter(summary => summary.id !== id);
        const summary = { id, receivedAt, isParseError: reason === 'parse_error' };
        lastOffers[source] = [...otherOffers, summary].slice(-PARSE_ERROR_THRESHOLD);
      })
      .addCase(deleteAllOffers, ({ pendingOfferId }) => ({ ...initialState, pendingOfferId }));
  },
});

export const { setRecentOffers } = pipelineSlice.actions;
