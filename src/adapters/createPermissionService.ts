import { PermissionsAndroid } from 'react-native';
import type { PermissionService } from '../services/PermissionService';
import type { Spec } from './specs/NativePermissions';

export function createPermissionService(nativeModule: Spec): PermissionService {
  return {
    getPermissions: () => nativeModule.getPermissions(),
    async requestNotifications() {
      // Before Android 13 the permission does not exist, and the answer is `never_ask_again`.
      const answer = await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
      const { areNotificationsEnabled } = await nativeModule.getPermissions();
      if (areNotificationsEnabled) return 'granted';
      return answer === 'denied' ? 'denied' : 'blocked';
    },
    openSystemScreen: screen => nativeModule.openSystemScreen(screen),
  };
}
