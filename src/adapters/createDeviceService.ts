import Clipboard from '@react-native-clipboard/clipboard';
import { AppState, Linking } from 'react-native';
import { getManufacturerSync, getVersion } from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import { findBestLanguageTag } from 'react-native-localize';
import type { DeviceService } from '../services/DeviceService';
import type { Spec } from './specs/NativeDevice';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createDeviceService(nativeModule: Spec): DeviceService {
  const deviceId = nativeModule.getDeviceId();
  return {
    getDeviceId: () => deviceId,
    getAppVersion: getVersion,
    getManufacturer: getManufacturerSync,
    getLanguage: () => findBestLanguageTag(['ar', 'en'])?.languageTag ?? 'en',
    triggerHaptic: effect => HapticFeedback.trigger(HAPTIC_TYPES[effect]),
    readClipboard: () => Clipboard.getString(),
    openUrl: url => Linking.openURL(url),
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
