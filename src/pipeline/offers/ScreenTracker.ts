import { normalizeText } from '../../domain/normalizeText';
import { hasSamePickup, isFrameOf } from '../../domain/offer/cardIdentity';
import { listMissingFields } from '../../domain/offer/listMissingFields';
import type { Source } from '../../domain/offer/Offer';
import type { RecentOffer } from '../../domain/offer/RecentOffer';
import type { OfferScreen } from '../../domain/parsing/ParsedScreen';
import type { CancelTimeout } from '../../services/Clock';
import type { PipelineContext } from '../PipelineContext';
import type { RecentOffers } from './RecentOffers';
import type { ScreenEvent } from './ScreenEvent';

/** An offer screen that is unreadable for a shorter time is a partial or teardown frame. */
const PARSE_ERROR_DELAY_MS = 1000;

interface OfferFrame {
  snapshotId: number;
  screen: OfferScreen;
  isReadable: boolean;
}

/** A spinner's text can take an address's position, so the fare or the pickup alone is enough. */
function isSpinnerFrame({ screen, isReadable }: OfferFrame, offer: RecentOffer): boolean {
  if (isReadable || !offer.isTapped) return false;
  const { fare, pickup } = offer.card.fields;
  return screen.fields.fare === fare || screen.freeTexts.includes(normalizeText(pickup));
}

/** Follows one driver app's screen and tells which offer each frame shows. */
export class ScreenTracker {
  /** `null` while the app shows no offer screen. */
  frame: OfferFrame | null = null;
  /** `null` also while an unreadable frame has no record yet. */
  offer: RecentOffer | null;
  /** Set when the offer appears or its values change, but not by a repaint. */
  needsDecision = true;
  /** The offer being tapped. A card with its pickup is this offer, whatever its fare. */
  tapTarget: RecentOffer | null = null;
  private cancelParseErrorTimeout: CancelTimeout | null = null;

  /** `onChange` follows each change that no screen event caused. */
  constructor(
    readonly source: Source,
    private readonly recentOffers: RecentOffers,
    private readonly context: PipelineContext,
    private readonly onChange: () => void,
  ) {
    // A process can restart under a visible offer.
    this.offer = recentOffers.findVisibleOffer(source) ?? null;
  }

  applyScreenEvent({ snapshotId, screen }: ScreenEvent): void {
    if (screen.kind !== 'offer') {
      this.setFrame(null);
      return;
    }
    const isReadable = listMissingFields(screen, this.context.store.getState().rule).length === 0;
    this.setFrame({ snapshotId, screen, isReadable });
  }

  setFrame(frame: OfferFrame | null): void {
    this.frame = frame;
    const knownOffer = frame && this.findOffer(frame);
    if (knownOffer) {
      this.setOffer(knownOffer);
      if (this.recentOffers.mergeFrame(knownOffer, frame.screen)) this.needsDecision = true;
    } else {
      this.setOffer(
        frame?.isReadable ? this.recentOffers.addOffer(this.source, frame.screen) : null,
      );
    }

    if (frame && !this.offer) {
      this.cancelParseErrorTimeout ??= this.context.scheduleTimeout(
        () => this.recordParseError(),
        PARSE_ERROR_DELAY_MS,
      );
    } else {
      this.cancelParseErrorTimeout?.();
      this.cancelParseErrorTimeout = null;
    }
  }

  private findOffer(frame: OfferFrame): RecentOffer | undefined {
    const { screen } = frame;
    const { tapTarget } = this;
    if (tapTarget && screen.fields.pickup !== '' && hasSamePickup(screen, tapTarget.card)) {
      return tapTarget;
    }
    const lastOffer = tapTarget ?? this.offer;
    if (lastOffer && (isFrameOf(screen, lastOffer.card) || isSpinnerFrame(frame, lastOffer))) {
      return lastOffer;
    }
    return this.recentOffers.findDuplicate(this.source, screen);
  }

  private setOffer(offer: RecentOffer | null): void {
    if (offer === this.offer) return;
    if (this.offer) this.recentOffers.setVisibility(this.offer, false);
    if (offer) this.recentOffers.setVisibility(offer, true);
    this.offer = offer;
    this.needsDecision = offer !== null;
  }

  private recordParseError(): void {
    this.cancelParseErrorTimeout = null;
    if (!this.frame) return;
    this.setOffer(this.recentOffers.addOffer(this.source, this.frame.screen, PARSE_ERROR_DELAY_MS));
    this.onChange();
  }
}
