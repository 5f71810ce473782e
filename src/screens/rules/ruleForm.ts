import { CURRENCIES, type Currency } from '../../domain/money';
import type { RuleValues } from '../../domain/rule/Rule';
import {
  parsePickupLimitInput,
  validateRuleForm,
  type RuleForm,
} from '../../domain/rule/validateRuleForm';

export function createRuleForm(rule: RuleValues, currency: Currency): RuleForm {
  const formatFare = (fare: number | null): string =>
    fare === null ? '' : fare.toFixed(CURRENCIES[currency].decimalCount);
  return {
    fareMode: rule.fareMode,
    minFare: formatFare(rule.minFare),
    maxFare: formatFare(rule.maxFare),
    maxPickupMin: String(rule.maxPickupMin ?? ''),
  };
}

/** Each part is `null` if it is invalid. An error in one part does not block saving the other. */
interface RuleParts {
  fare: Omit<RuleValues, 'maxPickupMin'> | null;
  pickup: Pick<RuleValues, 'maxPickupMin'> | null;
}

export function parseRuleParts(form: RuleForm, currency: Currency): RuleParts {
  const { rule } = validateRuleForm({ ...form, maxPickupMin: '' }, currency);
  const pickupLimit = parsePickupLimitInput(form.maxPickupMin);
  return {
    fare: rule && { fareMode: rule.fareMode, minFare: rule.minFare, maxFare: rule.maxFare },
    pickup: pickupLimit.error ? null : { maxPickupMin: pickupLimit.value },
  };
}
