import type { Currency } from '../../src/domain/money';
import type { Source } from '../../src/domain/offer/Offer';
import type { ScreenNode, ScreenSnapshot } from '../../src/domain/parsing/ScreenSnapshot';
import { createButton, createClickableGroup, createGroup, createIcon } from './nodes';

export interface OfferValues {
  source: Source;
  currency: Currency;
  fare: number;
  pickupMin: number;
  distanceKm: number;
  pickup: string;
  destination: string;
}

export interface OfferScreenOptions extends Omit<OfferValues, 'fare'> {
  /** `null` gives an unreadable card. */
  fare: number | null;
  /** Replaces the accept label, as a spinner does. */
  acceptLabel?: string;
}

const DEFAULT_OFFER: OfferValues = {
  source: 'A',
  currency: 'JOD',
  fare: 3.45,
  pickupMin: 4,
  distanceKm: 1.6,
  pickup: 'Abdali Boulevard',
  destination: 'City Mall',
};

const ARABIC_CURRENCIES: Record<Currency, string> = { JOD: 'د.أ', SAR: 'ر.س' };

function createMap(): ScreenNode {
  return { ...createIcon('الخريطة'), clickable: true };
}

/** A Compose sheet: the whole card is clickable, and so is the accept label's parent. */
function createAppAWindow(offer: OfferScreenOptions): ScreenNode {
  const card = createClickableGroup(
    createGroup('اقتصادي'),
    `يبعُد ${offer.pickupMin} دقائق`,
    `يبعُد ${offer.distanceKm}كم`,
    { ...createIcon('Reject Button'), clickable: true },
    offer.fare === null ? '' : `\u200E${offer.currency} ${offer.fare.toFixed(2)}`,
    createIcon('Pick Up Icon'),
    offer.pickup,
    createIcon('Destination Icon'),
    offer.destination,
    createClickableGroup(offer.acceptLabel ?? 'قبول العرض'),
  );
  return createGroup(createMap(), createGroup(card));
}

/** A view panel with unlabelled addresses. A balance and the decline button are outside the card. */
function createAppBWindow(offer: OfferScreenOptions): ScreenNode {
  const currency = ARABIC_CURRENCIES[offer.currency];
  const details = createGroup(
    createGroup('اقتصادي'),
    offer.fare === null ? '' : `${offer.fare.toFixed(2)} ${currency}`,
    `${offer.pickupMin.toFixed(2)} دقيقة • ${offer.distanceKm.toFixed(2)} كم`,
    createGroup(offer.pickup, offer.destination),
  );
  return createGroup(
    createGroup(createMap(), `14.60 ${currency}`, createButton('رفض')),
    createGroup(details, createButton(offer.acceptLabel ?? 'قبول')),
  );
}

/** By default an App A offer of 3.45 JOD, 4 minutes and 1.6 km away. */
export function createOfferScreen(options: Partial<OfferScreenOptions> = {}): ScreenSnapshot {
  const offer = { ...DEFAULT_OFFER, ...options };
  const window = offer.source === 'A' ? createAppAWindow(offer) : createAppBWindow(offer);
  return { source: offer.source, windows: [window] };
}

export function createIdleScreen(source: Source = 'A'): ScreenSnapshot {
  return { source, windows: [createGroup(createMap(), 'أنت متصل الآن')] };
}

export function createUnavailableScreen(source: Source = 'A'): ScreenSnapshot {
  return { source, windows: [createGroup(createMap(), 'الطلب لم يعد متاحاً')] };
}
