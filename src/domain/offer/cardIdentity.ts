import { normalizeText } from '../normalizeText';
import type { OfferCard } from '../parsing/ParsedScreen';

export function hasSamePickup({ fields: left }: OfferCard, { fields: right }: OfferCard): boolean {
  return left.pickup === right.pickup || normalizeText(left.pickup) === normalizeText(right.pickup);
}

/**
 * Whether `partial` can be `complete` without its addresses. Such a card has no pickup, or has its
 * service name in the pickup's position.
 */
function lacksAddressesOf(partial: OfferCard, complete: OfferCard): boolean {
  const { pickup, destination } = partial.fields;
  return (
    pickup === '' ||
    (destination === '' &&
      partial.freeTexts.length < complete.freeTexts.length &&
      partial.freeTexts.every(text => complete.freeTexts.includes(text)))
  );
}

/** Whether `frame` can show the `known` offer, allowing for values that arrive late or leave early. */
export function isFrameOf(frame: OfferCard, known: OfferCard): boolean {
  const { fare, pickupMin } = frame.fields;
  const hasNoNewFare = fare === null || fare === known.fields.fare;
  if (hasSamePickup(frame, known) || lacksAddressesOf(known, frame)) {
    return hasNoNewFare || known.fields.fare === null;
  }
  const hasNoNewPickupTime = pickupMin === null || pickupMin === known.fields.pickupMin;
  return lacksAddressesOf(frame, known) && hasNoNewFare && hasNoNewPickupTime;
}

/** Adds a frame to what is known of its offer. A value that the frame lacks is kept. */
export function mergeCards(known: OfferCard, frame: OfferCard): OfferCard {
  const { fields: addresses, freeTexts } = lacksAddressesOf(known, frame) ? frame : known;
  return {
    fields: {
      fare: frame.fields.fare ?? known.fields.fare,
      pickupMin: frame.fields.pickupMin ?? known.fields.pickupMin,
      distanceKm: frame.fields.distanceKm ?? known.fields.distanceKm,
      pickup: addresses.pickup,
      destination: addresses.destination || known.fields.destination,
    },
    freeTexts,
  };
}
