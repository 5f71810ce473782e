import { CURRENCIES, type Currency } from '../money';
import { normalizeText } from '../normalizeText';
import { parseDecimal } from '../parseDecimal';
import { PICKUP_LIMIT_RANGE, type FareMode, type RuleValues } from './Rule';

export type FareError =
  | 'required'
  | 'not_a_number'
  | 'ambiguous_comma'
  | 'not_positive'
  | 'too_many_decimals'
  | 'above_limit'
  | 'below_min_fare';
export type PickupLimitError = 'not_an_integer' | 'out_of_range';

export type InputResult<Value, Code> = { value: Value; error: null } | { value: null; error: Code };

/** The rule as the driver typed it. */
export interface RuleForm {
  fareMode: FareMode;
  minFare: string;
  maxFare: string;
  maxPickupMin: string;
}

export interface RuleFormResult {
  /** `null` if there is an error. */
  rule: RuleValues | null;
  errors: {
    minFare: FareError | null;
    maxFare: FareError | null;
    maxPickupMin: PickupLimitError | null;
  };
}

const AMBIGUOUS_COMMA = /^\d+,\d{3}$/;

function normalizeInput(input: string): string {
  return normalizeText(input).replaceAll(' ', '');
}

function findFareError(text: string, currency: Currency): FareError | null {
  const { decimalCount, fareLimit } = CURRENCIES[currency];
  const fare = parseDecimal(text.replace(/^-/, ''));
  const decimals = /[.,](\d*)$/.exec(text)?.[1] ?? '';
  if (text === '') return 'required';
  if (Number.isNaN(fare)) return AMBIGUOUS_COMMA.test(text) ? 'ambiguous_comma' : 'not_a_number';
  if (fare === 0 || text.startsWith('-')) return 'not_positive';
  if (decimals.length > decimalCount) return 'too_many_decimals';
  return fare > fareLimit ? 'above_limit' : null;
}

export function parseFareInput(input: string, currency: Currency): InputResult<number, FareError> {
  const text = normalizeInput(input);
  const error = findFareError(text, currency);
  return error ? { value: null, error } : { value: parseDecimal(text), error };
}

/** Blank input is valid and means no limit. */
export function parsePickupLimitInput(input: string): InputResult<number | null, PickupLimitError> {
  const text = normalizeInput(input);
  if (text === '') return { value: null, error: null };
  if (!/^-?\d+$/.test(text)) return { value: null, error: 'not_an_integer' };
  const value = Number(text);
  const isInRange = value >= PICKUP_LIMIT_RANGE.min && value <= PICKUP_LIMIT_RANGE.max;
  return isInRange ? { value, error: null } : { value: null, error: 'out_of_range' };
}

/** A fare field that the mode does not use has no error, and keeps its value if that is valid. */
export function validateRuleForm(form: RuleForm, currency: Currency): RuleFormResult {
  const { fareMode } = form;
  const minFare = parseFareInput(form.minFare, currency);
  const maxFare = parseFareInput(form.maxFare, currency);
  const maxPickupMin = parsePickupLimitInput(form.maxPickupMin);
  const isReversed = !minFare.error && !maxFare.error && minFare.value > maxFare.value;
  const maxFareError = isReversed ? 'below_min_fare' : maxFare.error;

  const errors: RuleFormResult['errors'] = {
    minFare: fareMode === 'any' ? null : minFare.error,
    maxFare: fareMode === 'range' ? maxFareError : null,
    maxPickupMin: maxPickupMin.error,
  };
  const rule = {
    fareMode,
    minFare: minFare.value,
    maxFare: maxFare.value,
    maxPickupMin: maxPickupMin.value,
  };
  return { rule: Object.values(errors).some(Boolean) ? null : rule, errors };
}
