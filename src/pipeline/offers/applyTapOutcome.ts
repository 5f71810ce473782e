import type { RecentOffer } from '../../domain/offer/RecentOffer';
import { updateSettings } from '../../redux/settingsSlice';
import { announceTapResult } from '../announcements/announceTapResult';
import type { PipelineContext } from '../PipelineContext';
import { updateRecord } from './RecentOffers';
import type { TapOutcome } from './TapConfirmation';

export function applyTapOutcome(
  context: PipelineContext,
  offer: RecentOffer,
  outcome: TapOutcome,
): void {
  const { store, catchErrors } = context;
  if (outcome === 'accepted') updateRecord(offer, { outcome, reason: null });
  if (outcome !== 'lost' && store.getState().settings.pauseAfterAccept) {
    store.dispatch(updateSettings({ running: false }));
  }
  catchErrors(announceTapResult)(context, offer.record);
}
