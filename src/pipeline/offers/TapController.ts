import type { RecentOffer } from '../../domain/offer/RecentOffer';
import type { TapRequest, TapResult } from '../../services/AccessibilityService';
import type { PipelineContext } from '../PipelineContext';
import { applyTapOutcome } from './applyTapOutcome';
import { updateRecord } from './RecentOffers';
import type { ScreenEvent } from './ScreenEvent';
import type { ScreenTracker } from './ScreenTracker';
import { TapConfirmation, type TapOutcome } from './TapConfirmation';

const REFUSED_TAP: TapResult = { status: 'refused', latencyMs: 0 };

interface PendingTap {
  tracker: ScreenTracker;
  offer: RecentOffer;
  confirmation: TapConfirmation;
  /** The tapped app's events, queued until it is known whether the click happened. */
  queuedEvents: ScreenEvent[] | null;
}

/** Follows the one pending tap from its click to its outcome. */
export class TapController {
  private pendingTap: PendingTap | null = null;

  /** `onChange` follows each change that no screen event caused. */
  constructor(
    private readonly context: PipelineContext,
    private readonly onChange: () => void,
  ) {}

  getPendingOffer(): RecentOffer | null {
    return this.pendingTap?.offer ?? null;
  }

  startTap(tracker: ScreenTracker, offer: RecentOffer, request: TapRequest): void {
    const { services, scheduleTimeout, catchErrors } = this.context;
    const result = services.accessibility.tap(request);

    const confirmation = new TapConfirmation(scheduleTimeout, outcome =>
      this.resolveTap(pendingTap, outcome),
    );
    const pendingTap: PendingTap = { tracker, offer, confirmation, queuedEvents: [] };
    this.pendingTap = pendingTap;
    tracker.setTappedOffer(offer);
    offer.isTapped = true;
    // The record stays a failure if the process ends before the confirmation.
    updateRecord(offer, { ...offer.card.fields, outcome: 'failed', reason: 'tap_failed' });

    void result
      .catch(() => REFUSED_TAP)
      .then(catchErrors(tapResult => this.applyTapResult(pendingTap, tapResult)));
  }

  /** Passes the event to its tracker, and to the confirmation of a tap in that app. */
  applyScreenEvent(tracker: ScreenTracker, event: ScreenEvent): void {
    const { pendingTap } = this;
    if (pendingTap?.tracker !== tracker) {
      tracker.applyScreenEvent(event);
      // After a stale tap, only the first frame is compared as if the tap were still pending.
      tracker.setTappedOffer(null);
    } else if (pendingTap.queuedEvents) {
      pendingTap.queuedEvents.push(event);
    } else {
      pendingTap.confirmation.observeScreen(tracker.applyScreenEvent(event));
    }
  }

  private applyTapResult(pendingTap: PendingTap, { status, latencyMs }: TapResult): void {
    if (pendingTap !== this.pendingTap) return;
    if (status === 'delivered') updateRecord(pendingTap.offer, { tapLatencyMs: latencyMs });
    if (status === 'refused') pendingTap.confirmation.reportOutcome('lost');
    if (status === 'stale') this.discardStaleTap(pendingTap);
    this.applyQueuedEvents(pendingTap);
  }

  /** Nothing was clicked, so the offer is evaluated again on its next frame. */
  private discardStaleTap({ tracker, offer, confirmation }: PendingTap): void {
    confirmation.cancelTimeouts();
    this.pendingTap = null;
    offer.isTapped = false;
    tracker.invalidateFrame();
  }

  private resolveTap(pendingTap: PendingTap, outcome: TapOutcome): void {
    // The outcome may pause the app, and must do so while no other tap can start.
    applyTapOutcome(this.context, pendingTap.offer, outcome);
    pendingTap.tracker.setTappedOffer(null);
    this.pendingTap = null;
    this.applyQueuedEvents(pendingTap);
  }

  private applyQueuedEvents(pendingTap: PendingTap): void {
    const events = pendingTap.queuedEvents ?? [];
    pendingTap.queuedEvents = null;
    events.forEach(event => this.applyScreenEvent(pendingTap.tracker, event));
    this.onChange();
  }
}
