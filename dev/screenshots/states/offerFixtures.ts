import type { Offer } from '../../../src/domain/offer/Offer';
import { MINUTE_MS, toIsoString } from '../../../src/domain/time';
import { recordOffer } from '../../../src/redux/sharedActions';
import { DEMO_RULES, generateOffers, generateOfferValues } from '../../demo/generateOffers';
import { installDriver } from '../../demo/installDriver';
import { SeededRandom } from '../../demo/SeededRandom';
import { createOfferScreen } from '../../screens/offerScreens';
import type { ActContext, ArrangeContext, ScreenState } from '../ScreenState';

/** A driver in Amman with a month of offers. */
export const BUSY_DRIVER = {
  driver: { rule: DEMO_RULES.JO },
  history: { offerCount: 1500, dayCount: 30 },
} satisfies ScreenState;

export const UNREADABLE_OFFER: Partial<Offer> = {
  fare: null,
  pickupMin: null,
  distanceKm: null,
  pickup: '',
  destination: '',
  outcome: 'failed',
  reason: 'parse_error',
  tapLatencyMs: null,
};

/** Records an accepted offer as the newest one, with `overrides` applied. */
export function recordLatestOffer(
  { store, now, language }: ActContext,
  overrides: Partial<Offer>,
): void {
  store.dispatch(
    recordOffer({
      ...generateOfferValues(new SeededRandom(1), 'JO', language),
      id: 'latest-offer',
      receivedAt: toIsoString(now),
      fare: 3.45,
      pickupMin: 4,
      outcome: 'accepted',
      reason: null,
      tapLatencyMs: 24,
      ...overrides,
    }),
  );
}

/** Shows a matching offer, whose tap then awaits confirmation. */
export async function showPendingOffer({ services, language }: ActContext): Promise<void> {
  const { pickup, destination } = generateOfferValues(new SeededRandom(1), 'JO', language);
  services.accessibility.showScreen(createOfferScreen({ pickup, destination }));
  await services.clock.advanceTime(1000);
}

/** A driver in Riyadh with long Arabic addresses and fares near the limit. */
export function installDriverWithLongValues({ services, now }: ArrangeContext): Promise<void> {
  const offers = generateOffers({
    offerCount: 9000,
    dayCount: 30,
    endTime: now - MINUTE_MS,
    country: 'SA',
  });
  return installDriver(services, {
    country: 'SA',
    rule: { fareMode: 'range', minFare: 1250.75, maxFare: 2000, maxPickupMin: 60 },
    offers: offers.map(offer => ({
      ...offer,
      fare: 1888.88,
      pickup: 'مطار الملك خالد الدولي، الصالة 5، بوابة المغادرة رقم 3، طريق المطار، الرياض',
      destination: 'جامعة الأميرة نورة بنت عبدالرحمن، كلية علوم الحاسب والمعلومات، البوابة 4',
    })),
  });
}

export function suspendHistoryRead({ services }: ArrangeContext): void {
  services.storage.suspendReads(key => key.includes('history'));
}

export function failHistoryRead({ services }: ArrangeContext): void {
  services.storage.getAllKeys = () => Promise.reject(new Error('Simulated getAllKeys failure'));
}
