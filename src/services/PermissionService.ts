export interface Permissions {
  areNotificationsEnabled: boolean;
  isBatteryExempt: boolean;
}

export type SystemScreen = 'accessibility' | 'notifications' | 'battery' | 'appInfo';

export interface PermissionService {
  getPermissions(): Promise<Permissions>;
  /** `blocked`: the system shows no prompt, so only its settings screen can enable notifications. */
  requestNotifications(): Promise<'granted' | 'denied' | 'blocked'>;
  /** Reopens the app if the screen's switch is turned on within two minutes. */
  openSystemScreen(screen: SystemScreen): Promise<void>;
}
