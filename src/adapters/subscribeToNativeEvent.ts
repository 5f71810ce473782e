import { DeviceEventEmitter } from 'react-native';
import type { ServiceState } from '../domain/status/Status';
import type { SnapshotEvent } from '../services/AccessibilityService';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { PlayPurchase } from './specs/NativeBilling';

/** The payload of each event that Kotlin sends with `emitDeviceEvent`. */
interface NativeEvents {
  LaqtaNotificationAction: null;
  LaqtaNotificationOpen: null;
  LaqtaPurchaseUpdate: PlayPurchase;
  LaqtaServiceState: ServiceState;
  LaqtaSnapshot: SnapshotEvent;
  LaqtaTimeout: number;
}

export function subscribeToNativeEvent<Name extends keyof NativeEvents>(
  eventName: Name,
  listener: (payload: NativeEvents[Name]) => void,
): Unsubscribe {
  const subscription = DeviceEventEmitter.addListener(eventName, listener);
  return () => subscription.remove();
}
