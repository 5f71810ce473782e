const DECIMAL_POINT = /^(\d+\.?\d*|\.\d+)$/;
const DECIMAL_COMMA = /^(\d*,\d{1,2}|0?,\d+|\d+,)$/;
const GROUPED_THOUSANDS = /^\d{1,3}(,\d{3})+\.\d+$/;

/**
 * Reads `2.75`, `2,75` and `1,250.50` from normalised text. Anything else is `NaN`, including
 * `1,500`, whose comma can be either a decimal or a thousands separator.
 */
export function parseDecimal(text: string): number {
  if (DECIMAL_POINT.test(text)) return Number(text);
  if (DECIMAL_COMMA.test(text)) return Number(text.replace(',', '.'));
  if (GROUPED_THOUSANDS.test(text)) return Number(text.replaceAll(',', ''));
  return NaN;
}
