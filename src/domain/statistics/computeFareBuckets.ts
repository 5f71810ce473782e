import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import type { Currency } from '../money';
import type { Offer } from '../offer/Offer';
import { toIsoString } from '../time';
import { summarizeFares } from './computeStatistics';
import { getPeriodEnd, getPeriodStart, type Period } from './period';

/** The accepted fares of one local hour or day. */
export interface FareBucket {
  startTime: number;
  totalFare: number;
  acceptedCount: number;
}

/**
 * One bucket for each hour of today, or for each day that a rolling period touches, oldest first.
 * Seven rolling days touch eight calendar days, the first of them in part.
 */
export function computeFareBuckets(
  offers: readonly Offer[],
  currency: Currency,
  period: Period,
  time: number,
): FareBucket[] {
  const endTime = getPeriodEnd(time);
  const interval = { start: getPeriodStart(period, time), end: endTime - 1 };
  const starts = period === 'today' ? eachHourOfInterval(interval) : eachDayOfInterval(interval);
  const acceptedOffers = offers.filter(({ outcome }) => outcome === 'accepted');

  return starts.map((startDate, index) => {
    const start = startDate.toISOString();
    const end = starts[index + 1]?.toISOString() ?? toIsoString(endTime);
    const bucketOffers = acceptedOffers.filter(
      ({ receivedAt }) => receivedAt >= start && receivedAt < end,
    );
    return {
      startTime: startDate.getTime(),
      totalFare: summarizeFares(bucketOffers, currency).totalFare,
      acceptedCount: bucketOffers.length,
    };
  });
}
