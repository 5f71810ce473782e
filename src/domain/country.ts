import type { Currency } from './money';
import type { Source } from './offer/Offer';

export type Country = 'JO' | 'SA';

interface CountryProfile {
  currency: Currency;
  /** The driver apps that operate in the country. */
  sources: readonly Source[];
}

export const COUNTRIES: Record<Country, CountryProfile> = {
  JO: { currency: 'JOD', sources: ['A', 'B'] },
  SA: { currency: 'SAR', sources: ['A'] },
};
