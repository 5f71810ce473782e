import type { Offer, Outcome, Reason } from '../../domain/offer/Offer';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';

type DisplayedOutcome = Outcome | 'pending';

export const OUTCOME_STYLES: Record<DisplayedOutcome, { icon: IconName; tone: Tone }> = {
  accepted: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'neutral' },
  failed: { icon: 'alert-outline', tone: 'danger' },
  pending: { icon: 'timer-sand', tone: 'accent' },
};

export interface DisplayedResult {
  outcome: DisplayedOutcome;
  reason: Reason | null;
}

/** An offer is stored as `tap_failed` while its tap awaits confirmation. */
export function getDisplayedResult(
  { outcome, reason }: Offer,
  isPending: boolean,
): DisplayedResult {
  return isPending ? { outcome: 'pending', reason: null } : { outcome, reason };
}
