import { COUNTRIES, type Country } from '../../src/domain/country';
import type { RuleValues } from '../../src/domain/rule/Rule';

export const SAMPLE_KINDS = ['matching', 'cheap', 'far', 'unreadable'] as const;
export type SampleKind = (typeof SAMPLE_KINDS)[number];

export interface SampleOffer {
  /** `null` gives an unreadable card. */
  fare: number | null;
  pickupMin: number;
}

const TYPICAL_FARES = { JOD: 3.45, SAR: 21.5 };
const TYPICAL_PICKUP_MIN = 4;

/** The driver apps show two decimals in both currencies. */
function roundFare(fare: number): number {
  return Number(fare.toFixed(2));
}

/** Returns `null` if `rule` has no limit that an offer of this `kind` could violate. */
export function createSampleOffer(
  kind: SampleKind,
  rule: RuleValues,
  country: Country,
): SampleOffer | null {
  const minFare = rule.fareMode === 'any' ? null : rule.minFare;
  const maxFare = (rule.fareMode === 'range' ? rule.maxFare : null) ?? Infinity;
  const fare =
    minFare === null
      ? TYPICAL_FARES[COUNTRIES[country].currency]
      : roundFare(Math.min(minFare * 1.75, (minFare + maxFare) / 2));
  const pickupMin = Math.min(TYPICAL_PICKUP_MIN, rule.maxPickupMin ?? Infinity);

  switch (kind) {
    case 'matching':
      return { fare, pickupMin };
    case 'cheap':
      return minFare === null ? null : { fare: roundFare(minFare * 0.6), pickupMin };
    case 'far':
      return rule.maxPickupMin === null ? null : { fare, pickupMin: rule.maxPickupMin + 4 };
    case 'unreadable':
      return { fare: null, pickupMin };
  }
}
