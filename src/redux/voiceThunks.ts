import type { Currency } from '../domain/money';
import type { Offer } from '../domain/offer/Offer';
import { toIsoString } from '../domain/time';
import { getTranslator } from '../i18n/i18n';
import { formatRideSpeech } from '../pipeline/announcements/formatRideSpeech';
import type { AppThunk } from './AppStore';
import { selectVoiceLanguage } from './selectors/settingsSelectors';

const SAMPLE_FARES: Record<Currency, number> = { JOD: 3.45, SAR: 18.5 };
const SAMPLE_PICKUP_MINUTES = 4;

/** Announces a sample as an accepted ride would be announced now. `muted`: the ringer forbids it. */
export function speakSampleRide(): AppThunk<Promise<'spoken' | 'muted'>> {
  return async (_dispatch, getState, { services: { speech } }) => {
    const state = getState();
    const { country, currency, quietOnSilent } = state.settings;
    if (quietOnSilent && speech.getRingerMode() !== 'normal') return 'muted';

    const language = selectVoiceLanguage(state);
    const t = getTranslator(language);
    const sampleRide: Offer = {
      id: 'sample',
      receivedAt: toIsoString(state.device.time),
      source: 'A',
      currency,
      fare: SAMPLE_FARES[currency],
      pickupMin: SAMPLE_PICKUP_MINUTES,
      distanceKm: null,
      pickup: t(`settings.voice.sample.${country}.pickup`),
      destination: t(`settings.voice.sample.${country}.destination`),
      outcome: 'accepted',
      reason: null,
      tapLatencyMs: null,
    };
    await speech.speak(formatRideSpeech(t, sampleRide), language);
    return 'spoken';
  };
}
