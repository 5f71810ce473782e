import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { Offer } from '../offer/Offer';
import { toIsoString } from '../time';
import { listPagesSince, type HistoryPages } from './historyPages';

/** The offers of one local day, newest first. */
export interface HistoryDay {
  startTime: number;
  offers: Offer[];
  acceptedCount: number;
}

/** The offers from `startTime` up to, but excluding, `endTime`, oldest first. */
export function listOffersBetween(
  pages: HistoryPages,
  startTime: number,
  endTime: number,
  excludedOfferId: string | null,
): Offer[] {
  const start = toIsoString(startTime);
  const end = toIsoString(endTime);
  const offers: Offer[] = [];
  for (const page of listPagesSince(pages, start)) {
    offers.push(
      ...page.offers.filter(
        ({ id, receivedAt }) => receivedAt >= start && receivedAt < end && id !== excludedOfferId,
      ),
    );
  }
  return offers;
}

/** Newest first. */
export function listLatestOffers(pages: HistoryPages, offerCount: number): Offer[] {
  const offers: Offer[] = [];
  for (const page of pages.slice().reverse()) {
    if (offers.length === offerCount) break;
    offers.push(...page.offers.slice(offers.length - offerCount).reverse());
  }
  return offers;
}

export function findOffer(pages: HistoryPages, offerId: string): Offer | null {
  for (const page of pages.slice().reverse()) {
    const offer = page.offers.find(({ id }) => id === offerId);
    if (offer) return offer;
  }
  return null;
}

/** The days that have an included offer, newest first. */
export function groupOffersByDay(
  pages: HistoryPages,
  isIncluded: (offer: Offer) => boolean,
): HistoryDay[] {
  const days = new Map<number, HistoryDay>();
  // Consecutive offers mostly share a day, and comparing ISO strings avoids a Date for each one.
  let current: { day: HistoryDay; start: string; end: string } | undefined;

  for (const page of pages.slice().reverse()) {
    for (const offer of page.offers.filter(isIncluded).reverse()) {
      if (!current || offer.receivedAt < current.start || offer.receivedAt >= current.end) {
        const startTime = startOfDay(offer.receivedAt).getTime();
        const day = days.get(startTime) ?? { startTime, offers: [], acceptedCount: 0 };
        days.set(startTime, day);
        current = { day, start: toIsoString(startTime), end: addDays(startTime, 1).toISOString() };
      }
      current.day.offers.push(offer);
      if (offer.outcome === 'accepted') current.day.acceptedCount += 1;
    }
  }
  return [...days.values()].sort((left, right) => right.startTime - left.startTime);
}
