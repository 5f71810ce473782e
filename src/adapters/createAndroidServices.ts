import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Logger } from '../services/Logger';
import type { Services } from '../services/Services';
import { createAccessibilityService } from './createAccessibilityService';
import { createBillingService } from './createBillingService';
import { createCaptureStorage } from './createCaptureStorage';
import { createClock } from './createClock';
import { createDeviceService } from './createDeviceService';
import { createNetworkService } from './createNetworkService';
import { createNotificationService } from './createNotificationService';
import { createOrderedStorage } from './createOrderedStorage';
import { createPermissionService } from './createPermissionService';
import NativeAccessibility from './specs/NativeAccessibility';
import NativeBilling from './specs/NativeBilling';
import NativeClock from './specs/NativeClock';
import NativeDevice from './specs/NativeDevice';
import NativeNotifications from './specs/NativeNotifications';
import NativePermissions from './specs/NativePermissions';
import NativeSpeech from './specs/NativeSpeech';

export function createAndroidServices(): Services {
  // eslint-disable-next-line no-console -- React Native forwards the console to logcat.
  const logger: Logger = { warn: message => console.warn(message) };
  return {
    accessibility: createAccessibilityService(NativeAccessibility),
    billing: createBillingService(NativeBilling),
    captureStorage: createCaptureStorage(`${DocumentDirectoryPath}/captures`),
    clock: createClock(NativeClock),
    device: createDeviceService(NativeDevice),
    logger,
    network: createNetworkService(),
    notifications: createNotificationService(NativeNotifications, logger),
    permissions: createPermissionService(NativePermissions),
    speech: NativeSpeech,
    storage: createOrderedStorage(createAsyncStorage('laqta')),
  };
}
