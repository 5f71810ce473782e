import { listOffersBetween } from '../../domain/history/historyQueries';
import type { Offer } from '../../domain/offer/Offer';
import { computeFareBuckets } from '../../domain/statistics/computeFareBuckets';
import { computeRulePreview } from '../../domain/statistics/computeRulePreview';
import { computeStatistics } from '../../domain/statistics/computeStatistics';
import { getPeriodEnd, getPeriodStart, type Period } from '../../domain/statistics/period';
import type { RootState } from '../AppStore';
import { createBoundedSelector } from './createBoundedSelector';
import { selectHistoryPages, selectPendingOfferId } from './historySelectors';
import { selectCurrency } from './settingsSelectors';

function selectTime(state: RootState): number {
  return state.device.time;
}

function selectPeriod(_state: RootState, period: Period): Period {
  return period;
}

/** An offer whose tap is pending has no outcome yet, so it is not counted. */
const selectPeriodOffers = createBoundedSelector(
  [selectHistoryPages, selectPendingOfferId, selectPeriod, selectTime],
  (pages, pendingOfferId, period, time): Offer[] =>
    listOffersBetween(pages, getPeriodStart(period, time), getPeriodEnd(time), pendingOfferId),
);

export const selectStatistics = createBoundedSelector(
  [selectPeriodOffers, selectCurrency],
  computeStatistics,
);

export const selectFareBuckets = createBoundedSelector(
  [selectPeriodOffers, selectCurrency, selectPeriod, selectTime],
  computeFareBuckets,
);

/** The saved rule, applied to the last 7 days' offers. */
export const selectRulePreview = createBoundedSelector(
  [
    (state: RootState) => selectPeriodOffers(state, 'last7Days'),
    selectCurrency,
    (state: RootState) => state.rule,
  ],
  computeRulePreview,
);
