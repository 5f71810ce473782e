import { identifyFrame, type FrameIdentity } from '../../domain/offer/cardIdentity';
import { listMissingFields } from '../../domain/offer/listMissingFields';
import type { OfferFields, Source } from '../../domain/offer/Offer';
import type { RecentOffer } from '../../domain/offer/RecentOffer';
import type { OfferScreen } from '../../domain/parsing/ParsedScreen';
import type { TapRequest } from '../../services/AccessibilityService';
import type { CancelTimeout } from '../../services/Clock';
import type { PipelineContext } from '../PipelineContext';
import type { RecentOffers } from './RecentOffers';
import type { ScreenEvent } from './ScreenEvent';
import type { Observation } from './TapConfirmation';

/** An offer screen that is unreadable for a shorter time is a partial or teardown frame. */
const PARSE_ERROR_DELAY_MS = 1000;

interface OfferFrame {
  snapshotId: number;
  screen: OfferScreen;
  isReadable: boolean;
}

interface DueDecision {
  offer: RecentOffer;
  fields: OfferFields;
  tapRequest: TapRequest;
}

/** Follows one driver app's screen: which offer it shows, and whether that needs a decision. */
export class ScreenTracker {
  private frame: OfferFrame | null = null;
  /** `null` also while an unreadable frame has no record yet. */
  private visibleOffer: RecentOffer | null;
  private tappedOffer: RecentOffer | null = null;
  /** Set when an offer appears or its values change, but not by a repaint. */
  private isDecisionDue = true;
  private cancelParseErrorTimeout: CancelTimeout | null = null;

  /** `onChange` follows each change that no screen event caused. */
  constructor(
    private readonly source: Source,
    private readonly recentOffers: RecentOffers,
    private readonly context: PipelineContext,
    private readonly onChange: () => void,
  ) {
    // A process can restart under a visible offer.
    this.visibleOffer = recentOffers.findVisibleOffer(source) ?? null;
  }

  /** Returns how the screen relates to the tapped offer, else to the one that was visible. */
  applyScreenEvent({ snapshotId, screen }: ScreenEvent): Observation {
    if (screen.kind !== 'offer') {
      this.clearScreen();
      return screen.kind;
    }
    const isReadable = listMissingFields(screen, this.context.store.getState().rule).length === 0;
    this.frame = { snapshotId, screen, isReadable };
    return this.applyFrame(this.frame);
  }

  clearScreen(): void {
    this.frame = null;
    this.setVisibleOffer(null);
  }

  hasOfferScreen(): boolean {
    return this.frame !== null;
  }

  getDueDecision(): DueDecision | null {
    const { source, frame, visibleOffer: offer } = this;
    if (!this.isDecisionDue || !offer || offer.isTapped) return null;
    if (!frame?.isReadable || !frame.screen.acceptControl) return null;
    const tapRequest = { source, snapshotId: frame.snapshotId, ...frame.screen.acceptControl };
    return { offer, fields: frame.screen.fields, tapRequest };
  }

  setDecisionDue(isDue: boolean): void {
    this.isDecisionDue = isDue;
  }

  setTappedOffer(offer: RecentOffer | null): void {
    this.tappedOffer = offer;
  }

  /** The screen has changed since the last snapshot, so the decision waits for the next one. */
  invalidateFrame(): void {
    this.frame = null;
    this.isDecisionDue = true;
  }

  private applyFrame({ screen, isReadable }: OfferFrame): FrameIdentity {
    const getIdentity = (offer: RecentOffer | null): FrameIdentity =>
      offer
        ? identifyFrame(screen, offer, { isReadable, isTapPending: offer === this.tappedOffer })
        : 'different';

    const lastOffer = this.tappedOffer ?? this.visibleOffer;
    const identity = getIdentity(lastOffer);
    const knownOffer =
      identity === 'different' ? this.recentOffers.findDuplicate(this.source, screen) : lastOffer;
    if (knownOffer) {
      this.setVisibleOffer(knownOffer);
      const hasChanged =
        getIdentity(knownOffer) === 'same' && this.recentOffers.mergeFrame(knownOffer, screen);
      this.isDecisionDue ||= hasChanged;
    } else {
      this.setVisibleOffer(isReadable ? this.recentOffers.addOffer(this.source, screen) : null);
    }
    return identity;
  }

  private setVisibleOffer(offer: RecentOffer | null): void {
    if (offer !== this.visibleOffer) {
      if (this.visibleOffer) this.recentOffers.setVisibility(this.visibleOffer, false);
      if (offer) this.recentOffers.setVisibility(offer, true);
      this.visibleOffer = offer;
      this.isDecisionDue = true;
    }
    this.updateParseErrorTimeout();
  }

  private updateParseErrorTimeout(): void {
    if (this.frame && !this.visibleOffer) {
      this.cancelParseErrorTimeout ??= this.context.scheduleTimeout(
        () => this.recordParseError(),
        PARSE_ERROR_DELAY_MS,
      );
    } else {
      this.cancelParseErrorTimeout?.();
      this.cancelParseErrorTimeout = null;
    }
  }

  private recordParseError(): void {
    if (!this.frame) return;
    const { screen } = this.frame;
    this.setVisibleOffer(this.recentOffers.addOffer(this.source, screen));
    // A late value makes the decision due by itself; a control that becomes enabled does not.
    this.isDecisionDue = screen.acceptControl === null;
    this.onChange();
  }
}
