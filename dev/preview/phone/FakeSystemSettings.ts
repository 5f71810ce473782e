import type { Source } from '../../../src/domain/offer/Offer';
import type { SystemScreen } from '../../../src/services/PermissionService';
import type { FakeServices } from '../../services/createFakeServices';

export type SettingsScreen = SystemScreen | 'voices';

/** Android's Settings app: what the driver does there after Laqta has opened it. */
export class FakeSystemSettings {
  constructor(private readonly services: FakeServices) {}

  getOpenScreen(): SettingsScreen | undefined {
    const { speech, permissions } = this.services;
    return speech.isVoiceInstallerOpen ? 'voices' : permissions.openedScreens.at(-1);
  }

  /** Turns on the switch of the open screen. App info has none. */
  enableAndReturn(): void {
    const { accessibility, permissions, speech } = this.services;
    const screen = this.getOpenScreen();
    if (screen === 'accessibility') accessibility.setState('running');
    if (screen === 'notifications') permissions.areNotificationsEnabled = true;
    if (screen === 'battery') permissions.isBatteryExempt = true;
    if (screen === 'voices') speech.offlineVoices = { ar: true, en: true };
    this.returnToApp();
  }

  returnToApp(): void {
    const { device, permissions, speech } = this.services;
    permissions.openedScreens.length = 0;
    speech.isVoiceInstallerOpen = false;
    device.enterForeground();
  }

  isAppInstalled(source: Source): boolean {
    return this.services.accessibility.installedApps.some(app => app.source === source);
  }

  setAppInstalled(source: Source, isInstalled: boolean): void {
    const { accessibility } = this.services;
    const otherApps = accessibility.installedApps.filter(app => app.source !== source);
    accessibility.installedApps = isInstalled ? [...otherApps, { source, label: '' }] : otherApps;
  }
}
