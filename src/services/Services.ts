import type { AccessibilityService } from './AccessibilityService';
import type { BillingService } from './BillingService';
import type { CaptureStorage } from './CaptureStorage';
import type { Clock } from './Clock';
import type { DeviceService } from './DeviceService';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Logger } from './Logger';
import type { NetworkService } from './NetworkService';
import type { NotificationService } from './NotificationService';
import type { PermissionService } from './PermissionService';
import type { SpeechService } from './SpeechService';

/** Everything outside the app's JavaScript. An entry point passes the implementations in. */
export interface Services {
  accessibility: AccessibilityService;
  billing: BillingService;
  captureStorage: CaptureStorage;
  clock: Clock;
  device: DeviceService;
  logger: Logger;
  network: NetworkService;
  notifications: NotificationService;
  permissions: PermissionService;
  speech: SpeechService;
  storage: KeyValueStorage;
}
