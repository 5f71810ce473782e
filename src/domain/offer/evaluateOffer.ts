import { findRuleViolation } from '../rule/findRuleViolation';
import { isRuleComplete, type RuleValues } from '../rule/Rule';
import { isSourceEnabled, type Settings } from '../settings/Settings';
import type { OfferFields, RejectionReason, Source } from './Offer';

export interface DecisionContext {
  settings: Settings;
  rule: RuleValues;
  hasAccess: boolean;
}

/** The first check that the offer fails, or `null` if it is to be accepted. */
export function evaluateOffer(
  source: Source,
  fields: OfferFields,
  { settings, rule, hasAccess }: DecisionContext,
): RejectionReason | null {
  if (!settings.running || !isRuleComplete(rule)) return 'paused';
  if (!hasAccess) return 'no_licence';
  if (!isSourceEnabled(settings, source)) return 'app_disabled';
  return findRuleViolation(fields, rule);
}
