import type {
  Permissions,
  PermissionService,
  SystemScreen,
} from '../../src/services/PermissionService';

type PromptResult = Awaited<ReturnType<PermissionService['requestNotifications']>>;

export class FakePermissionService implements PermissionService {
  areNotificationsEnabled = false;
  isBatteryExempt = false;
  notificationPromptResult: PromptResult = 'granted';
  readonly openedScreens: SystemScreen[] = [];

  getPermissions(): Promise<Permissions> {
    const { areNotificationsEnabled, isBatteryExempt } = this;
    return Promise.resolve({ areNotificationsEnabled, isBatteryExempt });
  }

  requestNotifications(): Promise<PromptResult> {
    this.areNotificationsEnabled = this.notificationPromptResult === 'granted';
    return Promise.resolve(this.notificationPromptResult);
  }

  openSystemScreen(screen: SystemScreen): Promise<void> {
    this.openedScreens.push(screen);
    return Promise.resolve();
  }
}
