import { createFakeServices, type FakeServices } from './createFakeServices';
import { FakeClock } from './FakeClock';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';

/** The same phone after its process was killed: no listener, timeout or later write carries over. */
export function createRestartedServices(previous: FakeServices): FakeServices {
  const { wallTime, elapsedTime } = previous.clock.readTime();
  const services = createFakeServices(new FakeClock(wallTime, elapsedTime), previous.backend);
  services.accessibility.state = previous.accessibility.state;
  services.device.deviceId = previous.device.deviceId;
  services.network.isOnline = previous.network.isOnline;
  services.network.serverKind = previous.network.serverKind;
  services.server.mode = previous.server.mode;
  services.billing.storeState = previous.billing.storeState;
  services.billing.outcome = previous.billing.outcome;
  return {
    ...services,
    captureStorage: previous.captureStorage,
    permissions: previous.permissions,
    storage: new FakeKeyValueStorage(new Map(previous.storage.values)),
  };
}
