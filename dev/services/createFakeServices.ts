import type { Services } from '../../src/services/Services';
import { FakeAccessibilityService } from './FakeAccessibilityService';
import { FakeBillingService } from './FakeBillingService';
import { FakeCaptureStorage } from './FakeCaptureStorage';
import { FakeClock } from './FakeClock';
import { FakeDeviceService } from './FakeDeviceService';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLogger } from './FakeLogger';
import { FakeNetworkService } from './FakeNetworkService';
import { FakeNotificationService } from './FakeNotificationService';
import { FakePermissionService } from './FakePermissionService';
import { FakeSpeechService } from './FakeSpeechService';

export interface FakeServices extends Services {
  accessibility: FakeAccessibilityService;
  billing: FakeBillingService;
  captureStorage: FakeCaptureStorage;
  clock: FakeClock;
  device: FakeDeviceService;
  logger: FakeLogger;
  network: FakeNetworkService;
  notifications: FakeNotificationService;
  permissions: FakePermissionService;
  speech: FakeSpeechService;
  storage: FakeKeyValueStorage;
}

/** A phone on which the app has just been installed. */
export function createFakeServices(clock = new FakeClock(Date.now())): FakeServices {
  return {
    accessibility: new FakeAccessibilityService(),
    billing: new FakeBillingService(),
    captureStorage: new FakeCaptureStorage(),
    clock,
    device: new FakeDeviceService(),
    logger: new FakeLogger(),
    network: new FakeNetworkService(),
    notifications: new FakeNotificationService(),
    permissions: new FakePermissionService(),
    speech: new FakeSpeechService(),
    storage: new FakeKeyValueStorage(),
  };
}
