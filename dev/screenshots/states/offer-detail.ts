import type { Offer } from '../../../src/domain/offer/Offer';
import type { ActContext, ScreenState } from '../ScreenState';
import {
  installDriverWithLongValues,
  recordLatestOffer,
  showPendingOffer,
  UNREADABLE_OFFER,
} from './offerFixtures';

const REJECTED_OFFER: Partial<Offer> = { outcome: 'rejected', tapLatencyMs: null };

async function openOffer({ press }: ActContext): Promise<void> {
  await press('tab-History');
  await press('offer-row');
}

function createState(name: string | undefined, overrides: Partial<Offer>): ScreenState {
  return {
    name,
    driver: {},
    act: context => {
      recordLatestOffer(context, overrides);
      return openOffer(context);
    },
  };
}

export const offerDetailStates: ScreenState[] = [
  createState(undefined, {}),
  createState('fare-below-minimum', { ...REJECTED_OFFER, reason: 'fare_below_min', fare: 1.5 }),
  createState('fare-out-of-range', { ...REJECTED_OFFER, reason: 'fare_out_of_range', fare: 9.2 }),
  createState('pickup-too-far', { ...REJECTED_OFFER, reason: 'pickup_too_far', pickupMin: 11 }),
  createState('app-disabled', { ...REJECTED_OFFER, reason: 'app_disabled' }),
  createState('paused', { ...REJECTED_OFFER, reason: 'paused' }),
  createState('no-access', { ...REJECTED_OFFER, reason: 'no_licence' }),
  createState('unreadable', UNREADABLE_OFFER),
  createState('not-confirmed', { outcome: 'failed', reason: 'tap_failed' }),
  {
    name: 'pending',
    driver: {},
    act: context => showPendingOffer(context).then(() => openOffer(context)),
  },
  {
    name: 'missing',
    driver: {},
    act: ({ services }) =>
      services.notifications.openNotification({ screen: 'offer', offerId: 'deleted-offer' }),
  },
  { name: 'long-values', arrange: installDriverWithLongValues, act: openOffer },
];
