import type { Offer } from '../../domain/offer/Offer';
import { getTranslator } from '../../i18n/i18n';
import { formatSource } from '../../i18n/offerFormat';
import { selectLanguage, selectVoiceLanguage } from '../../redux/selectors/settingsSelectors';
import type { PipelineContext } from '../PipelineContext';
import { formatRideNotification } from './formatRideNotification';
import { formatRideSpeech } from './formatRideSpeech';

/** Notifies the driver of a tapped offer, and reads an accepted one aloud. */
export async function announceTapResult(
  { store, services: { notifications, speech } }: PipelineContext,
  offer: Offer,
): Promise<void> {
  const state = store.getState();
  const { running, voiceEnabled, quietOnSilent } = state.settings;
  const t = getTranslator(selectLanguage(state));
  const appName = formatSource(t, offer.source, state.device.installedApps);
  notifications.showRide(offer.id, formatRideNotification(t, offer, appName, !running));

  if (offer.outcome !== 'accepted' || !voiceEnabled) return;
  if (quietOnSilent && speech.getRingerMode() !== 'normal') return;
  const language = selectVoiceLanguage(state);
  await speech.speak(formatRideSpeech(getTranslator(language), offer), language);
}
