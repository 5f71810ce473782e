import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import type { Currency } from '../money';
import type { Offer } from '../offer/Offer';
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
  const interval = { start: getPeriodStart(period, time), end: getPeriodEnd(time) - 1 };
  const starts = period === 'today' ? eachHourOfInterval(interval) : eachDayOfInterval(interval);
  const groups = starts.map(start => ({ startTime: start.getTime(), offers: [] as Offer[] }));

  // Offers are nearly in time order, so each search starts at the previous offer's group.
  let index = 0;
  for (const offer of offers) {
    if (offer.outcome !== 'accepted') continue;
    const receivedTime = Date.parse(offer.receivedAt);
    while (receivedTime >= (groups[index + 1]?.startTime ?? Infinity)) index += 1;
    while (receivedTime < (groups[index]?.startTime ?? -Infinity)) index -= 1;
    groups[index]?.offers.push(offer);
  }

  return groups.map(group => ({
    startTime: group.startTime,
    totalFare: summarizeFares(group.offers, currency).totalFare,
    acceptedCount: group.offers.length,
  }));
}
