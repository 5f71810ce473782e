import type { CancelTimeout } from '../../services/Clock';
import type { PipelineContext } from '../PipelineContext';

const TAP_CONFIRMATION_TIMEOUT_MS = 3000;
/** How long the offer must stay absent, without an "unavailable" message. */
const ABSENCE_DURATION_MS = 500;

/** After `unconfirmed` the ride may still have gone through. After `lost` it has not. */
export type TapOutcome = 'accepted' | 'unconfirmed' | 'lost';

/** What the tapped app shows. */
export type Observation = 'same_offer' | 'different_offer' | 'idle' | 'unavailable';

/** Decides from the screens that follow a tap whether it won the ride. Reports one outcome. */
export class TapConfirmation {
  private readonly cancelDeadline: CancelTimeout;
  /** Set while the offer is absent. */
  private cancelAbsenceTimeout: CancelTimeout | null = null;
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
        this.cancelAbsenceTimeout ??= this.scheduleTimeout(
          () => this.reportOutcome('accepted'),
          ABSENCE_DURATION_MS,
        );
        break;
      case 'same_offer':
        this.cancelAbsenceTimeout?.();
        this.cancelAbsenceTimeout = null;
        if (this.isPastDeadline) this.reportOutcome('unconfirmed');
        break;
      case 'different_offer':
        this.reportOutcome(this.cancelAbsenceTimeout ? 'accepted' : 'lost');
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
