import { removeSeparators } from './removeSeparators';

/** In both countries, without the leading 0. */
const NATIONAL_DIGIT_COUNT = 9;

/** The mobile prefixes do not overlap, so a number without a calling code is unambiguous. */
const NUMBERING_PLANS = [
  { callingCode: '962', mobilePrefix: /^7[789]/ },
  { callingCode: '966', mobilePrefix: /^5/ },
];

/** Right-to-left text often has its plus sign after the digits. */
const PHONE_CHARACTERS = /^(\+?\d*|\d+\+)$/;
const INTERNATIONAL_PREFIX = /\+|^00/g;

export type PhoneError =
  'empty' | 'invalid_characters' | 'unsupported_country' | 'not_mobile' | 'too_short' | 'too_long';

/** Converts a Jordanian or Saudi mobile number to E.164. */
export function parsePhoneNumber(text: string): { value: string } | { error: PhoneError } {
  const compactText = removeSeparators(text).replace(/[().]/g, '');
  if (compactText === '') return { error: 'empty' };
  if (!PHONE_CHARACTERS.test(compactText)) return { error: 'invalid_characters' };

  const digits = compactText.replace(INTERNATIONAL_PREFIX, '');
  const dialledPlan = NUMBERING_PLANS.find(({ callingCode }) => digits.startsWith(callingCode));
  if (digits !== compactText && !dialledPlan) return { error: 'unsupported_country' };

  const nationalNumber = digits.slice(dialledPlan?.callingCode.length).replace(/^0/, '');
  const candidatePlans = dialledPlan ? [dialledPlan] : NUMBERING_PLANS;
  const plan = candidatePlans.find(({ mobilePrefix }) => mobilePrefix.test(nationalNumber));
  if (!plan) return { error: nationalNumber.length > 1 ? 'not_mobile' : 'too_short' };
  if (nationalNumber.length < NATIONAL_DIGIT_COUNT) return { error: 'too_short' };
  if (nationalNumber.length > NATIONAL_DIGIT_COUNT) return { error: 'too_long' };
  return { value: `+${plan.callingCode}${nationalNumber}` };
}
