import { COUNTRIES, type Country } from '../../src/domain/country';
import type { Offer, Reason } from '../../src/domain/offer/Offer';
import { findRuleViolation } from '../../src/domain/rule/findRuleViolation';
import type { RuleValues } from '../../src/domain/rule/Rule';
import type { Language } from '../../src/domain/settings/Settings';
import { DAY_MS, toIsoString } from '../../src/domain/time';
import type { OfferValues } from '../screens/offerScreens';
import { ADDRESSES } from './addresses';
import { SeededRandom } from './SeededRandom';

/** The rules that generated offers are judged by. */
export const DEMO_RULES: Record<Country, RuleValues> = {
  JO: { fareMode: 'range', minFare: 2, maxFare: 8, maxPickupMin: 5 },
  SA: { fareMode: 'range', minFare: 12, maxFare: 48, maxPickupMin: 5 },
};

const FARE_SCALES: Record<Country, number> = { JO: 1, SA: 6 };

export interface HistoryOptions {
  offerCount: number;
  dayCount: number;
  endTime: number;
  country?: Country;
  /** The language of the addresses. */
  language?: Language;
  seed?: number;
}

export function generateOfferValues(
  random: SeededRandom,
  country: Country,
  language: Language,
): OfferValues {
  const pickup = random.pickItem(ADDRESSES[country]);
  const destination = random.pickItem(ADDRESSES[country].filter(address => address !== pickup));
  const pickupMin = random.nextInteger(1, 9);
  // Most fares are low.
  const fare = (1 + 8 * random.nextFloat() ** 3) * FARE_SCALES[country];
  return {
    source: random.pickItem(COUNTRIES[country].sources),
    currency: COUNTRIES[country].currency,
    fare: Math.round(fare * 20) / 20,
    pickupMin,
    distanceKm: (pickupMin * random.nextInteger(3, 5)) / 10,
    pickup: pickup[language],
    destination: destination[language],
  };
}

function generateReason(
  random: SeededRandom,
  values: OfferValues,
  country: Country,
): Reason | null {
  if (random.nextBoolean(0.08)) return 'paused';
  return (
    findRuleViolation(values, DEMO_RULES[country]) ??
    (random.nextBoolean(0.06) ? 'tap_failed' : null)
  );
}

/** A reproducible history, oldest first. */
export function generateOffers(options: HistoryOptions): Offer[] {
  const { offerCount, dayCount, endTime, country = 'JO', language = 'en', seed = 1 } = options;
  const random = new SeededRandom(seed);
  const intervalMs = (dayCount * DAY_MS) / offerCount;

  return Array.from({ length: offerCount }, (_, index) => {
    const values = generateOfferValues(random, country, language);
    const reason = generateReason(random, values, country);
    const isTapped = reason === null || reason === 'tap_failed';
    const tapOutcome = reason === null ? 'accepted' : 'failed';
    const ageMs = (offerCount - 1 - index + random.nextFloat() / 2) * intervalMs;
    return {
      id: `demo-${seed}-${index}`,
      receivedAt: toIsoString(endTime - ageMs),
      ...values,
      outcome: isTapped ? tapOutcome : 'rejected',
      reason,
      tapLatencyMs: isTapped ? random.nextInteger(14, 60) : null,
    };
  });
}
