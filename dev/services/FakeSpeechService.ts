import type { Language } from '../../src/domain/settings/Settings';
import type { RingerMode, SpeechService } from '../../src/services/SpeechService';

export class FakeSpeechService implements SpeechService {
  ringerMode: RingerMode = 'normal';
  offlineVoices: Record<Language, boolean> = { ar: true, en: true };
  isVoiceInstallerOpen = false;
  readonly utterances: { text: string; language: Language }[] = [];

  speak(text: string, language: Language): Promise<void> {
    if (this.offlineVoices[language]) this.utterances.push({ text, language });
    return Promise.resolve();
  }

  hasOfflineVoice(language: Language): Promise<boolean> {
    return Promise.resolve(this.offlineVoices[language]);
  }

  openVoiceInstaller(): Promise<void> {
    this.isVoiceInstallerOpen = true;
    return Promise.resolve();
  }

  getRingerMode(): RingerMode {
    return this.ringerMode;
  }
}
