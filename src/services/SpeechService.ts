import type { Language } from '../domain/settings/Settings';

export type RingerMode = 'normal' | 'vibrate' | 'silent';

/** Uses offline voices only, because a network voice would send addresses off the phone. */
export interface SpeechService {
  /** Resolves when the text is queued. Without an offline voice it speaks nothing. */
  speak(text: string, language: Language): Promise<void>;
  hasOfflineVoice(language: Language): Promise<boolean>;
  openVoiceInstaller(): Promise<void>;
  getRingerMode(): RingerMode;
}
