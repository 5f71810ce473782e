import { evaluateOffer } from '../../domain/offer/evaluateOffer';
import { listMissingFields } from '../../domain/offer/listMissingFields';
import { isRuleViolation, type RejectionReason, type Source } from '../../domain/offer/Offer';
import type { RecentOffer } from '../../domain/offer/RecentOffer';
import type { ParsedScreen } from '../../domain/parsing/ParsedScreen';
import { selectHasAccessAt } from '../../redux/selectors/statusSelectors';
import { updateSettings } from '../../redux/settingsSlice';
import type { TapRequest, TapResult } from '../../services/AccessibilityService';
import type { CancelTimeout } from '../../services/Clock';
import { announceTapResult } from '../announcements/announceTapResult';
import type { PipelineContext } from '../PipelineContext';
import { createOfferWriter, type WriteOffers } from './createOfferWriter';
import { RecentOffers, updateRecord } from './RecentOffers';
import { ScreenTracker } from './ScreenTracker';
import { TapConfirmation, type TapOutcome } from './TapConfirmation';

const REFUSED_TAP: TapResult = { status: 'refused', latencyMs: 0 };

export interface ScreenEvent {
  source: Source;
  snapshotId: number;
  screen: ParsedScreen;
}

interface PendingTap {
  tracker: ScreenTracker;
  offer: RecentOffer;
  confirmation: TapConfirmation;
  /** The tapped app's events, queued until it is known whether the click happened. */
  queuedEvents: ScreenEvent[] | null;
}

/**
 * Evaluates the offers of both driver apps and taps one at a time. Each event changes only memory
 * until its decisions are made, so that no tap waits for the store.
 */
export class OfferProcessor {
  private readonly recentOffers: RecentOffers;
  private readonly trackers: Record<Source, ScreenTracker>;
  private readonly writeOffers: WriteOffers;
  private pendingTap: PendingTap | null = null;
  private isPolling = false;

  constructor(private readonly context: PipelineContext) {
    this.recentOffers = new RecentOffers(context);
    this.writeOffers = createOfferWriter(context);
    this.trackers = {
      A: new ScreenTracker('A', this.recentOffers, this.scheduleTimeout),
      B: new ScreenTracker('B', this.recentOffers, this.scheduleTimeout),
    };
  }

  /** Resolves a tap that was pending when the previous process ended. */
  resolveInterruptedTap(): void {
    const { pendingOfferId } = this.context.store.getState().pipeline;
    const offer = this.recentOffers.listOffers().find(({ record }) => record.id === pendingOfferId);
    if (offer) this.applyTapOutcome(offer, 'unconfirmed');
    this.processChanges();
  }

  processScreen(event: ScreenEvent): void {
    const { source, snapshotId, screen } = event;
    const tracker = this.trackers[source];
    const pendingTap = this.pendingTap?.tracker === tracker ? this.pendingTap : null;
    if (pendingTap?.queuedEvents) {
      pendingTap.queuedEvents.push(event);
      return;
    }

    if (screen.kind === 'offer') {
      const isReadable = listMissingFields(screen, this.context.store.getState().rule).length === 0;
      tracker.setFrame({ snapshotId, screen, isReadable });
      pendingTap?.confirmation.observeScreen(
        tracker.offer === pendingTap.offer ? 'same_offer' : 'different_offer',
      );
    } else {
      tracker.setFrame(null);
      pendingTap?.confirmation.observeScreen(screen.kind);
    }
    // The target of a stale tap identifies only the one frame that follows it.
    if (!pendingTap) tracker.tapTarget = null;
    this.processChanges();
  }

  reevaluateVisibleOffers(): void {
    this.trackers.A.needsDecision = true;
    this.trackers.B.needsDecision = true;
    this.processChanges();
  }

  discardVisibleOffers(): void {
    this.trackers.A.setFrame(null);
    this.trackers.B.setFrame(null);
    this.processChanges();
  }

  /** Ends every event: makes the decisions that are due, then writes the records. */
  processChanges(): void {
    const { A, B } = this.trackers;
    this.decideOffer(A);
    this.decideOffer(B);
    this.writeOffers(this.recentOffers.listOffers(), this.pendingTap?.offer.record.id ?? null);

    const isPolling = this.pendingTap !== null || A.frame !== null || B.frame !== null;
    if (isPolling !== this.isPolling) this.context.services.accessibility.setPolling(isPolling);
    this.isPolling = isPolling;
  }

  private readonly scheduleTimeout = (callback: () => unknown, delayMs: number): CancelTimeout =>
    this.context.scheduleTimeout(() => {
      callback();
      this.processChanges();
    }, delayMs);

  private decideOffer(tracker: ScreenTracker): void {
    const { source, offer, frame } = tracker;
    if (!tracker.needsDecision || !offer || offer.isTapped) return;
    if (!frame?.isReadable || !frame.screen.acceptControl) return;

    const state = this.context.store.getState();
    const reason = evaluateOffer(source, frame.screen.fields, {
      settings: state.settings,
      rule: state.rule,
      hasAccess: selectHasAccessAt(state, this.context.services.clock.readTime()),
    });
    // A match that waits for the other app's tap is evaluated again when that tap resolves.
    const isWaiting = !reason && this.pendingTap !== null;
    tracker.needsDecision = isWaiting;
    if (reason ?? isWaiting) rejectOffer(offer, reason ?? 'paused');
    else
      this.startTap(tracker, offer, {
        source,
        snapshotId: frame.snapshotId,
        ...frame.screen.acceptControl,
      });
  }

  private startTap(tracker: ScreenTracker, offer: RecentOffer, request: TapRequest): void {
    const result = this.context.services.accessibility.tap(request);

    const pendingTap: PendingTap = {
      tracker,
      offer,
      confirmation: new TapConfirmation(this.scheduleTimeout, outcome => {
        this.applyTapOutcome(offer, outcome);
        tracker.tapTarget = null;
        this.pendingTap = null;
        this.processQueuedEvents(pendingTap);
      }),
      queuedEvents: [],
    };
    this.pendingTap = pendingTap;
    tracker.tapTarget = offer;
    offer.isTapped = true;
    // The record stays a failure if the process ends before the confirmation.
    updateRecord(offer, { ...offer.card.fields, outcome: 'failed', reason: 'tap_failed' });

    void result
      .catch(() => REFUSED_TAP)
      .then(this.context.catchErrors(tapResult => this.applyTapResult(pendingTap, tapResult)));
  }

  private applyTapResult(pendingTap: PendingTap, { status, latencyMs }: TapResult): void {
    if (pendingTap !== this.pendingTap) return;
    const { tracker, offer, confirmation } = pendingTap;
    if (status === 'delivered') {
      updateRecord(offer, { tapLatencyMs: latencyMs });
    } else if (status === 'refused') {
      confirmation.reportOutcome('lost');
    } else {
      confirmation.cancelTimeouts();
      this.pendingTap = null;
      offer.isTapped = false;
      tracker.frame = null;
      tracker.needsDecision = true;
    }
    this.processQueuedEvents(pendingTap);
    this.processChanges();
  }

  private processQueuedEvents(pendingTap: PendingTap): void {
    const events = pendingTap.queuedEvents ?? [];
    pendingTap.queuedEvents = null;
    events.forEach(event => this.processScreen(event));
  }

  private applyTapOutcome(offer: RecentOffer, outcome: TapOutcome): void {
    const { store, catchErrors } = this.context;
    if (outcome === 'accepted') updateRecord(offer, { outcome, reason: null });
    if (outcome !== 'lost' && store.getState().settings.pauseAfterAccept) {
      store.dispatch(updateSettings({ running: false }));
    }
    catchErrors(announceTapResult)(this.context, offer.record);
  }
}

function rejectOffer(offer: RecentOffer, reason: RejectionReason): void {
  // A Pause under a visible offer must not hide that the offer had already broken the rule.
  if (isRuleViolation(offer.record.reason) && !isRuleViolation(reason)) return;
  updateRecord(offer, { ...offer.card.fields, outcome: 'rejected', reason });
}
