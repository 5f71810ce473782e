import { createBackendState } from '../../server/BackendState';
import { createFakeServices, type FakeServices } from '../../services/createFakeServices';
import { FakeClock } from '../../services/FakeClock';

/** Another phone of the same driver: the language, store account and server records carry over. */
export function createNewPhone(previous = createFakeServices()): FakeServices {
  const clock = new FakeClock(Date.now());
  const { bootTime } = createBackendState(clock);
  const services = createFakeServices(clock, { ...previous.backend, bootTime });
  services.device.deviceId = crypto.randomUUID();
  services.device.language = previous.device.language;
  return services;
}
