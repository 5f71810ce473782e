import { createFakeServices, type FakeServices } from '../../services/createFakeServices';
import { FakeClock } from '../../services/FakeClock';

/** The fields of the stand-ins that outlive the app's process. */
const PERSISTENT_FIELDS = {
  accessibility: ['state', 'installedApps'],
  billing: ['storeState', 'outcome', 'delayMs'],
  captureStorage: ['captures'],
  device: ['deviceId', 'language', 'manufacturer'],
  network: ['isOnline'],
  permissions: ['areNotificationsEnabled', 'isBatteryExempt', 'notificationPromptResult'],
  server: ['mode'],
  speech: ['ringerMode', 'offlineVoices'],
} satisfies { [Name in keyof FakeServices]?: (keyof FakeServices[Name])[] };

type ServiceName = keyof typeof PERSISTENT_FIELDS;
const SERVICE_NAMES = Object.keys(PERSISTENT_FIELDS) as ServiceName[];

/** A phone between two runs of the app, as plain JSON. */
export interface PhoneState {
  /** Relative to the real time, so that the clocks keep running between runs. */
  clockOffsets: { wallTime: number; elapsedTime: number };
  backend: FakeServices['backend'];
  storageEntries: [key: string, value: string][];
  serviceFields: [ServiceName, object][];
}

function pickFields(service: object, fieldNames: string[]): object {
  return Object.fromEntries(Object.entries(service).filter(([name]) => fieldNames.includes(name)));
}

export function toPhoneState(services: FakeServices, realTime: number): PhoneState {
  const { wallTime, elapsedTime } = services.clock.readTime();
  return {
    clockOffsets: { wallTime: wallTime - realTime, elapsedTime: elapsedTime - realTime },
    backend: services.backend,
    storageEntries: [...services.storage.values],
    serviceFields: SERVICE_NAMES.map(name => [
      name,
      pickFields(services[name], PERSISTENT_FIELDS[name]),
    ]),
  };
}

export function fromPhoneState(state: PhoneState, realTime: number): FakeServices {
  const { wallTime, elapsedTime } = state.clockOffsets;
  const clock = new FakeClock(realTime + wallTime, realTime + elapsedTime);
  const services = createFakeServices(clock, state.backend);
  state.storageEntries.forEach(([key, value]) => services.storage.values.set(key, value));
  state.serviceFields.forEach(([name, fields]) => Object.assign(services[name], fields));
  return services;
}
