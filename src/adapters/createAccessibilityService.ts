import type { AccessibilityService } from '../services/AccessibilityService';
import type { Spec } from './specs/NativeAccessibility';
import { subscribeToNativeEvent } from './subscribeToNativeEvent';

export function createAccessibilityService(nativeModule: Spec): AccessibilityService {
  return {
    getState: () => nativeModule.getState(),
    onStateChange: listener => subscribeToNativeEvent('LaqtaServiceState', listener),
    setAllowedSources: sources => nativeModule.setAllowedSources(sources),
    onSnapshot(listener) {
      const unsubscribe = subscribeToNativeEvent('LaqtaSnapshot', listener);
      nativeModule.setSubscribed(true);
      return () => {
        nativeModule.setSubscribed(false);
        unsubscribe();
      };
    },
    requestSnapshot: () => nativeModule.requestSnapshot(),
    setPolling: isEnabled => nativeModule.setPolling(isEnabled),
    tap: ({ source, snapshotId, nodePath, expectedTexts }) =>
      nativeModule.tap(source, snapshotId, nodePath, expectedTexts),
    getInstalledDriverApps: () => nativeModule.getInstalledDriverApps(),
  };
}
