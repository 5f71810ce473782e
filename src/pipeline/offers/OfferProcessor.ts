import { evaluateOffer } from '../../domain/offer/evaluateOffer';
import { isRuleViolation, type RejectionReason, type Source } from '../../domain/offer/Offer';
import type { RecentOffer } from '../../domain/offer/RecentOffer';
import { selectHasAccessAt } from '../../redux/selectors/statusSelectors';
import type { PipelineContext } from '../PipelineContext';
import { applyTapOutcome } from './applyTapOutcome';
import { createOfferWriter, type WriteOffers } from './createOfferWriter';
import { RecentOffers, updateRecord } from './RecentOffers';
import type { ScreenEvent } from './ScreenEvent';
import { ScreenTracker } from './ScreenTracker';
import { TapController } from './TapController';

function rejectOffer(offer: RecentOffer, reason: RejectionReason): void {
  const { record, card } = offer;
  // A Pause under an unchanged offer must not hide that the offer had already broken the rule.
  const isUnchanged = record.pickupMin === card.fields.pickupMin;
  if (isUnchanged && isRuleViolation(record.reason) && !isRuleViolation(reason)) return;
  updateRecord(offer, { ...card.fields, outcome: 'rejected', reason });
}

/**
 * Evaluates the offers of both driver apps. An event changes only memory until its decisions are
 * made, so that no tap waits for the store.
 */
export class OfferProcessor {
  private readonly recentOffers: RecentOffers;
  private readonly trackers: Record<Source, ScreenTracker>;
  private readonly tapController: TapController;
  private readonly writeOffers: WriteOffers;
  private isPolling = false;

  constructor(private readonly context: PipelineContext) {
    const onChange = (): void => this.processChanges();
    this.recentOffers = new RecentOffers(context);
    this.trackers = {
      A: new ScreenTracker('A', this.recentOffers, context, onChange),
      B: new ScreenTracker('B', this.recentOffers, context, onChange),
    };
    this.tapController = new TapController(context, onChange);
    this.writeOffers = createOfferWriter(context);
  }

  /** Resolves a tap that was pending when the previous process ended. */
  resolveInterruptedTap(): void {
    const { recentOffers, pendingOfferId } = this.context.store.getState().pipeline;
    const offer = recentOffers.find(({ record }) => record.id === pendingOfferId);
    if (offer) applyTapOutcome(this.context, offer, 'unconfirmed');
    this.processChanges();
  }

  processScreen(event: ScreenEvent): void {
    this.recentOffers.removeExpiredOffers();
    this.tapController.applyScreenEvent(this.trackers[event.source], event);
    this.processChanges();
  }

  reevaluateVisibleOffers(): void {
    this.trackers.A.setDecisionDue(true);
    this.trackers.B.setDecisionDue(true);
    this.processChanges();
  }

  discardVisibleOffers(): void {
    this.trackers.A.clearScreen();
    this.trackers.B.clearScreen();
    this.processChanges();
  }

  /** Ends every event: makes the decisions that are due, then writes the records. */
  processChanges(): void {
    const { A, B } = this.trackers;
    this.decideOffer(A);
    this.decideOffer(B);

    const pendingOffer = this.tapController.getPendingOffer();
    this.recentOffers.removeExpiredOffers();
    this.writeOffers(this.recentOffers.listOffers(), pendingOffer?.record.id ?? null);

    const isPolling = pendingOffer !== null || A.hasOfferScreen() || B.hasOfferScreen();
    if (isPolling !== this.isPolling) this.context.services.accessibility.setPolling(isPolling);
    this.isPolling = isPolling;
  }

  private decideOffer(tracker: ScreenTracker): void {
    const decision = tracker.getDueDecision();
    if (!decision) return;

    const { offer, fields, tapRequest } = decision;
    const state = this.context.store.getState();
    const reason = evaluateOffer(tapRequest.source, fields, {
      settings: state.settings,
      rule: state.rule,
      hasAccess: selectHasAccessAt(state, this.context.services.clock.readTime()),
    });
    // A match stays due during the other app's tap, so it is evaluated again when that resolves.
    const isWaiting = !reason && this.tapController.getPendingOffer() !== null;
    tracker.setDecisionDue(isWaiting);
    if (isWaiting) rejectOffer(offer, 'paused');
    else if (reason) rejectOffer(offer, reason);
    else this.tapController.startTap(tracker, offer, tapRequest);
  }
}
