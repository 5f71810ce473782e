import type { OfferFields, RuleViolation } from '../offer/Offer';
import type { RuleValues } from './Rule';

/** A missing value or a missing bound fails the comparison. */
function isAtMost(left: number | null, right: number | null): boolean {
  return left !== null && right !== null && left <= right;
}

export function findRuleViolation(
  { fare, pickupMin }: Pick<OfferFields, 'fare' | 'pickupMin'>,
  { fareMode, minFare, maxFare, maxPickupMin }: RuleValues,
): RuleViolation | null {
  if (fareMode === 'min' && !isAtMost(minFare, fare)) return 'fare_below_min';
  if (fareMode === 'range' && !(isAtMost(minFare, fare) && isAtMost(fare, maxFare))) {
    return 'fare_out_of_range';
  }
  if (maxPickupMin !== null && !isAtMost(pickupMin, maxPickupMin)) return 'pickup_too_far';
  return null;
}
