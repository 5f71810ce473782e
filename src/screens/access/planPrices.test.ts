import { getTranslator } from '../../i18n/i18n';
import type { Product } from '../../services/BillingService';
import { formatPrice, getSavingPercent } from './planPrices';

test.each([
  ['en', 4_990_000, 'JOD', '4.990', 'JOD'],
  ['ar', 24_990_000, 'SAR', '24.99', 'ر.س'],
  ['ar', 6_990_000, 'USD', '6.99', 'USD'],
  ['en', 900_000_000, 'JPY', '900', 'JPY'],
] as const)('in %s, %d micros of %s are %s %s', (language, micros, code, amount, currency) => {
  expect(formatPrice(getTranslator(language), micros, code)).toEqual({ amount, currency });
});

test.each([
  [12_000_000, 20],
  [12_010_000, 19],
  [15_000_000, 0],
  [16_000_000, 0],
])('a quarter at %d micros saves %d%% against 5 a month', (priceMicros, expectedPercent) => {
  const monthly: Product = { productId: 'monthly', priceMicros: 5_000_000, currencyCode: 'JOD' };
  const quarterly: Product = { productId: 'quarterly', priceMicros, currencyCode: 'JOD' };

  expect(getSavingPercent(quarterly, [monthly, quarterly])).toBe(expectedPercent);
});
