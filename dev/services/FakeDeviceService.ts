import type { Language } from '../../src/domain/settings/Settings';
import type { DeviceService, HapticEffect } from '../../src/services/DeviceService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Emitter } from './Emitter';

export class FakeDeviceService implements DeviceService {
  deviceId = '5f2b8c1e-7a34-3d90-8b6f-2c41e9d07a55';
  appVersion = '1.0.0';
  manufacturer = 'Google';
  language: Language = 'en';
  clipboardText = '';
  canOpenUrls = true;
  readonly openedUrls: string[] = [];
  readonly hapticEffects: HapticEffect[] = [];
  private readonly foregroundEvents = new Emitter();

  getDeviceId(): string {
    return this.deviceId;
  }

  getAppVersion(): string {
    return this.appVersion;
  }

  getManufacturer(): string {
    return this.manufacturer;
  }

  getLanguage(): Language {
    return this.language;
  }

  triggerHaptic(effect: HapticEffect): void {
    this.hapticEffects.push(effect);
  }

  readClipboard(): Promise<string> {
    return Promise.resolve(this.clipboardText);
  }

  openUrl(url: string): Promise<void> {
    if (!this.canOpenUrls) return Promise.reject(new Error('canOpenUrls=false'));
    this.openedUrls.push(url);
    return Promise.resolve();
  }

  onForeground(listener: () => void): Unsubscribe {
    return this.foregroundEvents.addListener(listener);
  }

  enterForeground(): void {
    this.foregroundEvents.emit();
  }
}
