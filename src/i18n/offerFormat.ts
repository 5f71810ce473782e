import type { TFunction } from 'i18next';
import { CURRENCIES, type Currency } from '../domain/money';
import type { OfferFields, Source } from '../domain/offer/Offer';
import type { DriverApp } from '../services/AccessibilityService';

const THOUSANDS_BOUNDARY = /\B(?=(?:\d{3})+\.)/g;

/** `1,203.450`: Latin digits and all of the currency's decimals, in both languages. */
export function formatAmount(amount: number, currency: Currency): string {
  return amount.toFixed(CURRENCIES[currency].decimalCount).replace(THOUSANDS_BOUNDARY, ',');
}

/** `3.450 JOD` */
export function formatMoney(t: TFunction, amount: number, currency: Currency): string {
  return t('offer.money', {
    amount: formatAmount(amount, currency),
    currency: t(`offer.currency.${currency}`),
  });
}

/** Keeps two decimals, so that 5.02 minutes does not look as if it met a limit of 5. */
export function formatMinutes(t: TFunction, minutes: number): string {
  return t('offer.minutes', { count: Number(minutes.toFixed(2)) });
}

export function formatDistance(t: TFunction, distanceKm: number): string {
  return t('offer.distance', { distance: distanceKm.toFixed(distanceKm < 0.1 ? 2 : 1) });
}

/** `4 min · 1.6 km`, without a part that the offer lacks; `''` if it lacks both. */
export function formatTimeAndDistance(
  t: TFunction,
  { pickupMin, distanceKm }: OfferFields,
): string {
  return [
    ...(pickupMin === null ? [] : [formatMinutes(t, pickupMin)]),
    ...(distanceKm === null ? [] : [formatDistance(t, distanceKm)]),
  ].join(' · ');
}

/** The installed app's own label, else its generic name. */
export function formatSource(
  t: TFunction,
  source: Source,
  installedApps: readonly DriverApp[],
): string {
  const label = installedApps.find(app => app.source === source)?.label ?? '';
  return label === '' ? t(`offer.source.${source}`) : label;
}
