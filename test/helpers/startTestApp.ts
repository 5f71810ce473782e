import { installDriver, type DriverProfile } from '../../dev/demo/installDriver';
import { createFakeServices, type FakeServices } from '../../dev/services/createFakeServices';
import { createRestartedServices } from '../../dev/services/createRestartedServices';
import { FakeClock } from '../../dev/services/FakeClock';
import { startHeadlessApp, type HeadlessApp } from '../../dev/startHeadlessApp';

/** Saturday 9 January 2027, 12:00 in Amman, the time zone that tests run in. */
export const START_TIME = Date.parse('2027-01-09T09:00:00.000Z');

export function createTestServices(): FakeServices {
  return createFakeServices(new FakeClock(START_TIME));
}

/** A phone with a set-up driver, on which the app has not started yet. */
export async function createDriverServices(profile?: DriverProfile): Promise<FakeServices> {
  const services = createTestServices();
  await installDriver(services, profile);
  return services;
}

export async function startTestApp(profile?: DriverProfile): Promise<HeadlessApp> {
  return startHeadlessApp(await createDriverServices(profile));
}

export function restartApp({ services }: HeadlessApp): Promise<HeadlessApp> {
  return startHeadlessApp(createRestartedServices(services));
}
