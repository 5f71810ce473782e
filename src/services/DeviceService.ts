import type { Language } from '../domain/settings/Settings';
import type { Unsubscribe } from './Unsubscribe';

export type HapticEffect = 'selection' | 'success' | 'error';

export interface DeviceService {
  /** A name-based UUID that survives a reinstall. */
  getDeviceId(): string;
  getAppVersion(): string;
  /** As in `Build.MANUFACTURER`, in any letter case. */
  getManufacturer(): string;
  /** The supported language that the phone's settings prefer. */
  getLanguage(): Language;
  triggerHaptic(effect: HapticEffect): void;
  readClipboard(): Promise<string>;
  /** Rejects if no installed app handles the URL. */
  openUrl(url: string): Promise<void>;
  onForeground(listener: () => void): Unsubscribe;
}
