import type { Currency } from '../money';
import type { Offer } from '../offer/Offer';
import { findRuleViolation } from '../rule/findRuleViolation';
import type { RuleValues } from '../rule/Rule';
import { summarizeFares } from './computeStatistics';

export interface RulePreview {
  offerCount: number;
  matchCount: number;
  /** Of the matching offers. */
  averageFare: number | null;
}

/** How many of the offers in `currency` the rule would have matched. */
export function computeRulePreview(
  offers: readonly Offer[],
  currency: Currency,
  rule: RuleValues,
): RulePreview {
  const comparableOffers = offers.filter(offer => offer.currency === currency);
  const matches = comparableOffers.filter(
    offer => offer.reason !== 'parse_error' && findRuleViolation(offer, rule) === null,
  );
  return {
    offerCount: comparableOffers.length,
    matchCount: matches.length,
    averageFare: summarizeFares(matches, currency).averageFare,
  };
}
