import type { FrameIdentity } from '../../domain/offer/cardIdentity';
import type { CancelTimeout } from '../../services/Clock';
import type { PipelineContext } from '../PipelineContext';

const TAP_CONFIRMATION_TIMEOUT_MS = 3000;
/** How long the offer must stay absent, without an "unavailable" message. */
const ABSENCE_DURATION_MS = 500;

/** After `unconfirmed` the ride may still have gone through. After `lost` it has not. */
export type TapOutcome = 'accepted' | 'unconfirmed' | 'lost';

/** What the tapped app shows: an offer screen, compared with the tapped offer, or another screen. */
export type Observation = FrameIdentity | 'idle' | 'unavailable';

/** Decides from the screens that follow a tap whether it won the ride. Reports one outcome. */
export class TapConfirmation {
  private readonly cancelDeadline: CancelTimeout;
  /** Set while the app shows no offer screen. */
  private cancelAbsenceTimeout: CancelTimeout | null = null;
  private hasOfferLeft = false;
  private isPastDeadline = false;

  constructor(
    private readonly scheduleTimeout: PipelineContext['scheduleTimeout'],
    private readonly onOutcome: (outcome: TapOutcome) => void,
  ) {
    this.cancelDeadline = scheduleTimeout(() => {
      this.isPastDeadline = true;
      if (!this.cancelAbsenceTimeout) this.reportOutcome('unconfirmed');
    }, TAP_CONFIRMATION_TIMEOUT_MS);
  }

  observeScreen(observation: Observation): void {
    switch (observation) {
      case 'idle':
        this.hasOfferLeft = true;
        this.cancelAbsenceTimeout ??= this.scheduleTimeout(
          () => this.reportOutcome('accepted'),
          ABSENCE_DURATION_MS,
        );
        break;
      case 'same':
      case 'uncertain':
        if (observation === 'same') this.hasOfferLeft = false;
        this.cancelAbsenceTimeout?.();
        this.cancelAbsenceTimeout = null;
        if (this.isPastDeadline) this.reportOutcome('unconfirmed');
        break;
      case 'different':
        this.reportOutcome(this.hasOfferLeft ? 'accepted' : 'lost');
        break;
      case 'unavailable':
        this.reportOutcome('lost');
        break;
    }
  }

  cancelTimeouts(): void {
    this.cancelDeadline();
    this.cancelAbsenceTimeout?.();
  }

  reportOutcome(outcome: TapOutcome): void {
    this.cancelTimeouts();
    this.onOutcome(outcome);
  }
}
