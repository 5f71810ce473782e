import { normalizeText } from '../normalizeText';
import type { OfferCard } from '../parsing/ParsedScreen';
import type { RecentOffer } from './RecentOffer';

/** `uncertain`: the frame lacks the addresses that would tell, and nothing else in it conflicts. */
export type FrameIdentity = 'same' | 'uncertain' | 'different';

export function hasSamePickup({ fields: left }: OfferCard, { fields: right }: OfferCard): boolean {
  return left.pickup === right.pickup || normalizeText(left.pickup) === normalizeText(right.pickup);
}

/**
 * Whether `partial` can be `complete` without its addresses. Such a card has no pickup, or has its
 * service name and notes in the addresses' position.
 */
export function lacksAddressesOf(partial: OfferCard, complete: OfferCard): boolean {
  return (
    partial.fields.pickup === '' ||
    (partial.freeTexts.length < complete.freeTexts.length &&
      partial.freeTexts.every(text => complete.freeTexts.includes(text)))
  );
}

/** Compares a frame with the offer that its app showed last. Values arrive late and leave early. */
export function identifyFrame(
  frame: OfferCard,
  { card, isTapped }: RecentOffer,
  { isReadable, isTapPending }: { isReadable: boolean; isTapPending: boolean },
): FrameIdentity {
  const { fare, pickup } = frame.fields;
  const isSamePickup = hasSamePickup(frame, card);
  if (isTapPending && isSamePickup && pickup !== '') return 'same';
  if (fare !== null && card.fields.fare !== null && fare !== card.fields.fare) return 'different';
  if (isSamePickup || lacksAddressesOf(card, frame)) return 'same';

  const hasNoNewFare = fare === null || fare === card.fields.fare;
  // After a tap, a spinner's text can take the addresses' position.
  const isSpinner = isTapped && !isReadable && fare === card.fields.fare;
  return isSpinner || (hasNoNewFare && lacksAddressesOf(frame, card)) ? 'uncertain' : 'different';
}

/** A text that appears below both addresses displaces them in the frame, but not in the record. */
function hasNewAddresses(known: OfferCard, frame: OfferCard): boolean {
  const { pickup, destination } = frame.fields;
  const isDisplaced =
    known.fields.destination !== '' && (destination === '' || pickup === known.fields.destination);
  return lacksAddressesOf(known, frame) && (known.fields.pickup === '' || !isDisplaced);
}

/** Adds a frame to what is known of its offer. A value that the frame lacks is kept. */
export function mergeCards(known: OfferCard, frame: OfferCard): OfferCard {
  const { fields: addresses, freeTexts } = hasNewAddresses(known, frame) ? frame : known;
  return {
    fields: {
      fare: frame.fields.fare ?? known.fields.fare,
      pickupMin: frame.fields.pickupMin ?? known.fields.pickupMin,
      distanceKm: frame.fields.distanceKm ?? known.fields.distanceKm,
      pickup: addresses.pickup,
      destination: addresses.destination || known.fields.destination || frame.fields.destination,
    },
    freeTexts,
  };
}
