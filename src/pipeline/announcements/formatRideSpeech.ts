import type { TFunction } from 'i18next';
import { toMinorUnits, type Currency } from '../../domain/money';
import type { Offer } from '../../domain/offer/Offer';

const FILS_PER_PIASTRE = 10;

function formatFraction(t: TFunction, minorUnits: number, currency: Currency): string {
  if (currency === 'SAR') return t('speech.halalas', { count: minorUnits });
  return minorUnits % FILS_PER_PIASTRE === 0
    ? t('speech.piastres', { count: minorUnits / FILS_PER_PIASTRE })
    : t('speech.fils', { count: minorUnits });
}

/** Names the units, because a speech engine can read `3.450` as three thousand. */
function formatFare(t: TFunction, fare: number, currency: Currency): string {
  const wholeUnits = Math.floor(fare);
  const minorUnits = toMinorUnits(fare - wholeUnits, currency);
  const whole = t(currency === 'JOD' ? 'speech.dinars' : 'speech.riyals', { count: wholeUnits });
  if (minorUnits === 0) return whole;
  const fraction = formatFraction(t, minorUnits, currency);
  return wholeUnits === 0 ? fraction : t('speech.sum', { whole, fraction });
}

export function formatRideSpeech(t: TFunction, offer: Offer): string {
  const { fare, currency, pickupMin, pickup, destination } = offer;
  return [
    fare !== null && t('speech.accepted', { fare: formatFare(t, fare, currency) }),
    pickupMin !== null && t('speech.pickupTime', { count: Math.max(1, Math.round(pickupMin)) }),
    pickup && t('speech.pickup', { pickup }),
    destination && t('speech.destination', { destination }),
  ]
    .filter(Boolean)
    .join(' ');
}
