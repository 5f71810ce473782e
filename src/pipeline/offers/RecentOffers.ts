import { nanoid } from '@reduxjs/toolkit';
import { hasSamePickup, lacksAddressesOf, mergeCards } from '../../domain/offer/cardIdentity';
import type { Offer, Source } from '../../domain/offer/Offer';
import type { RecentOffer } from '../../domain/offer/RecentOffer';
import type { OfferCard } from '../../domain/parsing/ParsedScreen';
import { MINUTE_MS, SECOND_MS, toIsoString } from '../../domain/time';
import type { PipelineContext } from '../PipelineContext';

const DEDUPLICATION_WINDOW_MS = 30 * SECOND_MS;
/** Longer than an offer stays on the screen, plus the deduplication window. */
const MAX_RESTORED_AGE_MS = 2 * MINUTE_MS;

function hasChanges<Target extends object>(target: Target, changes: Partial<Target>): boolean {
  return (Object.keys(changes) as (keyof Target)[]).some(key => changes[key] !== target[key]);
}

/** Keeps the record's reference if nothing changes, so that it is not written again. */
export function updateRecord(offer: RecentOffer, changes: Partial<Offer>): void {
  if (hasChanges(offer.record, changes)) offer.record = { ...offer.record, ...changes };
}

/** Deduplicates offers, so that each has one history record and at most one tap. */
export class RecentOffers {
  private offers: RecentOffer[];

  /** Continues from the stored list, because a process can restart under a visible offer. */
  constructor(private readonly context: PipelineContext) {
    const elapsedTime = this.getElapsedTime();
    const { recentOffers } = context.store.getState().pipeline;
    this.offers = recentOffers
      .filter(({ visibilityChangeTime }) => {
        // A negative age means that the phone has rebooted.
        const ageMs = elapsedTime - visibilityChangeTime;
        return ageMs >= 0 && ageMs <= MAX_RESTORED_AGE_MS;
      })
      .map(offer => ({ ...offer }));
  }

  findVisibleOffer(source: Source): RecentOffer | undefined {
    return this.offers.find(({ record, isVisible }) => isVisible && record.source === source);
  }

  listOffers(): readonly RecentOffer[] {
    return this.offers;
  }

  removeExpiredOffers(): void {
    this.offers = this.offers.filter(
      ({ isVisible, visibilityChangeTime }) =>
        isVisible || this.getElapsedTime() - visibilityChangeTime <= DEDUPLICATION_WINDOW_MS,
    );
  }

  /**
   * The key is the source, the fare and the normalised pickup. A tapped offer also matches a frame
   * without addresses, so that it is not tapped again when it returns.
   */
  findDuplicate(source: Source, frame: OfferCard): RecentOffer | undefined {
    const offers = this.listOffersWithFare(source, frame);
    return (
      offers.find(({ card }) => hasSamePickup(frame, card)) ??
      offers.find(({ card, isTapped }) => isTapped && lacksAddressesOf(frame, card))
    );
  }

  /** The record is a `parse_error` until the offer is evaluated. */
  addOffer(source: Source, { fields, freeTexts }: OfferCard): RecentOffer {
    const { wallTime, elapsedTime } = this.context.services.clock.readTime();
    const offer: RecentOffer = {
      record: {
        id: nanoid(),
        receivedAt: toIsoString(wallTime),
        source,
        currency: this.context.store.getState().settings.currency,
        ...fields,
        outcome: 'failed',
        reason: 'parse_error',
        tapLatencyMs: null,
      },
      card: { fields, freeTexts },
      isTapped: false,
      isVisible: true,
      visibilityChangeTime: elapsedTime,
    };
    this.offers.push(offer);
    return offer;
  }

  setVisibility(offer: RecentOffer, isVisible: boolean): void {
    if (offer.isVisible === isVisible) return;
    offer.isVisible = isVisible;
    offer.visibilityChangeTime = this.getElapsedTime();
  }

  /** Completes the offer from a later frame. Returns whether any value changed. */
  mergeFrame(offer: RecentOffer, frame: OfferCard): boolean {
    const card = mergeCards(offer.card, frame);
    if (!hasChanges(offer.card.fields, card.fields)) return false;
    const { fare, pickupMin, distanceKm } = offer.record;
    offer.card = card;
    updateRecord(offer, {
      ...card.fields,
      fare: fare ?? card.fields.fare,
      pickupMin: pickupMin ?? card.fields.pickupMin,
      distanceKm: distanceKm ?? card.fields.distanceKm,
    });
    this.mergeDuplicate(offer);
    return true;
  }

  /** A late value can show that an offer repeats an earlier one, whose record it then continues. */
  private mergeDuplicate(offer: RecentOffer): void {
    const original = this.listOffersWithFare(offer.record.source, offer.card).find(
      other => other !== offer && hasSamePickup(other.card, offer.card),
    );
    if (!original || (original.isTapped && offer.isTapped)) return;
    const { id, receivedAt } = original.record;
    updateRecord(offer, original.isTapped ? original.record : { id, receivedAt });
    offer.isTapped ||= original.isTapped;
    this.offers = this.offers.filter(other => other !== original);
  }

  private listOffersWithFare(source: Source, { fields: { fare } }: OfferCard): RecentOffer[] {
    return this.offers.filter(
      ({ record, card }) =>
        record.source === source && (record.fare === fare || card.fields.fare === fare),
    );
  }

  private getElapsedTime(): number {
    return this.context.services.clock.readTime().elapsedTime;
  }
}
