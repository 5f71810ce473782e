export type Currency = 'JOD' | 'SAR';

export const CURRENCIES: Record<Currency, { decimalCount: number; fareLimit: number }> = {
  JOD: { decimalCount: 3, fareLimit: 500 },
  SAR: { decimalCount: 2, fareLimit: 2000 },
};

/** Makes a half round up although its floating-point product is just below, as in 1.005 × 100. */
const ROUNDING_TOLERANCE = 1e-7;

/** Converts to fils or halalas. Sums use these integers, so that they are exact. */
export function toMinorUnits(amount: number, currency: Currency): number {
  return Math.round(amount * 10 ** CURRENCIES[currency].decimalCount + ROUNDING_TOLERANCE);
}

export function fromMinorUnits(minorUnits: number, currency: Currency): number {
  return minorUnits / 10 ** CURRENCIES[currency].decimalCount;
}

export function roundAmount(amount: number, currency: Currency): number {
  return fromMinorUnits(toMinorUnits(amount, currency), currency);
}
