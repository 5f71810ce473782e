import { TurboModuleRegistry, type TurboModule } from 'react-native';

type Permissions = { areNotificationsEnabled: boolean; isBatteryExempt: boolean };

export interface Spec extends TurboModule {
  getPermissions(): Promise<Permissions>;
  openSystemScreen(
    screen: 'accessibility' | 'notifications' | 'battery' | 'appInfo',
  ): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LaqtaPermissions');
