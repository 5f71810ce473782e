import type { Services } from '../../src/services/Services';
import { createBackendState, type BackendState } from '../server/BackendState';
import { InMemoryServer } from '../server/InMemoryServer';
import { createInMemoryAdapter, createRealServerAdapter } from '../server/serverAdapters';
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
  /** Outside the phone, so the app reaches these only through `network` and `billing`. */
  server: InMemoryServer;
  backend: BackendState;
}

/**
 * A phone on which the app has just been installed. Phones that are given the same `backend` share
 * a server and a store account.
 */
export function createFakeServices(
  clock = new FakeClock(Date.now()),
  backend = createBackendState(clock),
): FakeServices {
  const billing = new FakeBillingService(clock, backend);
  const acknowledgePurchase = billing.acknowledgePurchase.bind(billing);
  const server = new InMemoryServer(clock, backend, acknowledgePurchase);
  return {
    accessibility: new FakeAccessibilityService(),
    billing,
    captureStorage: new FakeCaptureStorage(),
    clock,
    device: new FakeDeviceService(),
    logger: new FakeLogger(),
    network: new FakeNetworkService({
      in_memory: createInMemoryAdapter(server, clock),
      real: createRealServerAdapter(acknowledgePurchase),
    }),
    notifications: new FakeNotificationService(),
    permissions: new FakePermissionService(),
    speech: new FakeSpeechService(),
    storage: new FakeKeyValueStorage(),
    server,
    backend,
  };
}
