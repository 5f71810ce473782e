import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  speak(text: string, language: string): Promise<void>;
  hasOfflineVoice(language: string): Promise<boolean>;
  openVoiceInstaller(): Promise<void>;
  getRingerMode(): 'normal' | 'vibrate' | 'silent';
}

export default TurboModuleRegistry.getEnforcing<Spec>('LaqtaSpeech');
