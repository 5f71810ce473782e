import type { TFunction } from 'i18next';
import { CURRENCIES, type Currency } from '../../domain/money';
import type { Product, ProductId } from '../../services/BillingService';

const MICROS_PER_UNIT = 1_000_000;
const MONTH_COUNTS: Record<ProductId, number> = { monthly: 1, quarterly: 3 };

function isFareCurrency(currencyCode: string): currencyCode is Currency {
  return currencyCode in CURRENCIES;
}

export function getMonthlyPriceMicros({ productId, priceMicros }: Product): number {
  return priceMicros / MONTH_COUNTS[productId];
}

/** Against paying monthly. It is rounded down, so that it never promises too much. */
export function getSavingPercent(product: Product, products: Product[]): number {
  const monthlyProduct = products.find(({ productId }) => productId === 'monthly');
  if (!monthlyProduct) return 0;
  const fullPriceMicros = monthlyProduct.priceMicros * MONTH_COUNTS[product.productId];
  return Math.max(Math.floor((100 * (fullPriceMicros - product.priceMicros)) / fullPriceMicros), 0);
}

/** The store account can be in any currency. */
export function formatPrice(
  t: TFunction,
  priceMicros: number,
  currencyCode: string,
): { amount: string; currency: string } {
  const currencyFormat = new Intl.NumberFormat('en', { style: 'currency', currency: currencyCode });
  const decimalCount = currencyFormat.resolvedOptions().maximumFractionDigits;
  return {
    amount: (priceMicros / MICROS_PER_UNIT).toFixed(decimalCount),
    currency: isFareCurrency(currencyCode) ? t(`offer.currency.${currencyCode}`) : currencyCode,
  };
}
