import { fromMinorUnits, toMinorUnits, type Currency } from '../money';
import type { Offer, Reason } from '../offer/Offer';

export interface FareSummary {
  totalFare: number;
  /** `null` if there is no fare. */
  averageFare: number | null;
}

export interface Statistics extends FareSummary {
  receivedCount: number;
  acceptedCount: number;
  /** A percentage, rounded to one decimal. */
  acceptanceRate: number;
  /** Most frequent first. The counts sum to `receivedCount - acceptedCount`. */
  reasonCounts: { reason: Reason; offerCount: number }[];
}

/** Counts only the fares in `currency`. */
export function summarizeFares(offers: readonly Offer[], currency: Currency): FareSummary {
  let totalMinorUnits = 0;
  let fareCount = 0;
  for (const offer of offers) {
    if (offer.fare === null || offer.currency !== currency) continue;
    totalMinorUnits += toMinorUnits(offer.fare, currency);
    fareCount += 1;
  }
  return {
    totalFare: fromMinorUnits(totalMinorUnits, currency),
    averageFare:
      fareCount === 0 ? null : fromMinorUnits(Math.round(totalMinorUnits / fareCount), currency),
  };
}

export function computeStatistics(offers: readonly Offer[], currency: Currency): Statistics {
  const acceptedOffers: Offer[] = [];
  const countsByReason = new Map<Reason, number>();
  for (const offer of offers) {
    if (offer.reason) countsByReason.set(offer.reason, (countsByReason.get(offer.reason) ?? 0) + 1);
    if (offer.outcome === 'accepted') acceptedOffers.push(offer);
  }

  const receivedCount = offers.length;
  const acceptedCount = acceptedOffers.length;
  return {
    receivedCount,
    acceptedCount,
    acceptanceRate:
      receivedCount === 0 ? 0 : Math.round((acceptedCount * 1000) / receivedCount) / 10,
    reasonCounts: [...countsByReason]
      .map(([reason, offerCount]) => ({ reason, offerCount }))
      .sort((left, right) => right.offerCount - left.offerCount),
    ...summarizeFares(acceptedOffers, currency),
  };
}
