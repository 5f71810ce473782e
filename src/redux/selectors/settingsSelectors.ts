import type { Currency } from '../../domain/money';
import type { Language } from '../../domain/settings/Settings';
import type { RootState } from '../AppStore';

export function selectCurrency(state: RootState): Currency {
  return state.settings.currency;
}

export function selectLanguage(state: RootState): Language {
  return state.settings.language ?? state.device.language;
}

export function selectVoiceLanguage(state: RootState): Language {
  return state.settings.voiceLang ?? selectLanguage(state);
}
