import type { OfferScreen } from '../parsing/ParsedScreen';
import type { RuleValues } from '../rule/Rule';

export type RequiredField = 'fare' | 'pickupMin' | 'acceptControl';

/** What the screen lacks for a decision. A screen that lacks anything is unreadable. */
export function listMissingFields(
  { fields, acceptControl }: OfferScreen,
  { maxPickupMin }: Pick<RuleValues, 'maxPickupMin'>,
): RequiredField[] {
  const missingFields: RequiredField[] = [];
  if (fields.fare === null) missingFields.push('fare');
  if (fields.pickupMin === null && maxPickupMin !== null) missingFields.push('pickupMin');
  if (acceptControl === null) missingFields.push('acceptControl');
  return missingFields;
}
