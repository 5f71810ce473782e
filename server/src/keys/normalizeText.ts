const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
/** White space, dashes, the tatweel, and format characters such as direction marks. */
const SEPARATOR_PATTERN = /[\s\p{Dash}\u0640\p{Cf}]/gu;

export function convertArabicDigits(text: string): string {
  // Both digit ranges start at a multiple of 16, so the remainder is the digit's value.
  return text.replace(ARABIC_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16));
}

/** Converts typed or pasted text to upper case with Latin digits and no separators. */
export function normalizeText(text: string): string {
  return convertArabicDigits(text.normalize('NFKC')).replace(SEPARATOR_PATTERN, '').toUpperCase();
}
