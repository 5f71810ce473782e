import type { TFunction } from 'i18next';
import type { Currency } from '../domain/money';
import { isRuleComplete, type RuleValues } from '../domain/rule/Rule';

/** `From 2 JOD`, `2 to 8 JOD`, `Any fare` or `Not set` */
export function formatFareRule(t: TFunction, rule: RuleValues, currency: Currency): string {
  const { fareMode, minFare, maxFare } = rule;
  if (!isRuleComplete(rule)) return t('rules.summary.notSet');
  if (fareMode === 'any') return t('rules.fare.mode.any');
  const values = { minFare, maxFare, currency: t(`offer.currency.${currency}`) };
  return fareMode === 'min' ? t('rules.summary.minimum', values) : t('rules.summary.range', values);
}

/** `Up to 5 min` or `No limit` */
export function formatPickupLimit(t: TFunction, maxPickupMin: number | null): string {
  if (maxPickupMin === null) return t('rules.summary.noLimit');
  const duration = t('common.duration.minutes', { count: maxPickupMin });
  return t('rules.summary.pickupLimit', { duration });
}
