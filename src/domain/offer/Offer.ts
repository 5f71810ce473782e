import type { Currency } from '../money';

export const SOURCES = ['A', 'B'] as const;
/** A supported driver app. */
export type Source = (typeof SOURCES)[number];

export type Outcome = 'accepted' | 'rejected' | 'failed';

const RULE_VIOLATIONS = ['fare_below_min', 'fare_out_of_range', 'pickup_too_far'] as const;
export type RuleViolation = (typeof RULE_VIOLATIONS)[number];
export type RejectionReason = RuleViolation | 'app_disabled' | 'paused' | 'no_licence';
export type FailureReason = 'parse_error' | 'tap_failed';
export type Reason = RejectionReason | FailureReason;

export function isRuleViolation(reason: Reason | null): reason is RuleViolation {
  return RULE_VIOLATIONS.some(violation => violation === reason);
}

/** The values read from an offer card. A value that the card lacks is `null` or `''`. */
export interface OfferFields {
  fare: number | null;
  pickupMin: number | null;
  distanceKm: number | null;
  pickup: string;
  destination: string;
}

/** One history record. */
export interface Offer extends OfferFields {
  id: string;
  /** ISO 8601 in UTC, so that string order is time order. */
  receivedAt: string;
  source: Source;
  currency: Currency;
  outcome: Outcome;
  reason: Reason | null;
  /** From the accessibility event to the click; `null` unless a click was delivered. */
  tapLatencyMs: number | null;
}
