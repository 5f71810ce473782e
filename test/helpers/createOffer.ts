import type { Offer } from '../../src/domain/offer/Offer';

let offerCount = 0;

/** By default an offer that was accepted at 11:00 in Amman on the day of `START_TIME`. */
export function createOffer(overrides: Partial<Offer> = {}): Offer {
  offerCount += 1;
  return {
    id: `offer-${offerCount}`,
    receivedAt: '2027-01-09T08:00:00.000Z',
    source: 'A',
    currency: 'JOD',
    fare: 3.45,
    pickupMin: 4,
    distanceKm: 1.6,
    pickup: 'Abdali Boulevard',
    destination: 'City Mall',
    outcome: 'accepted',
    reason: null,
    tapLatencyMs: 24,
    ...overrides,
  };
}
