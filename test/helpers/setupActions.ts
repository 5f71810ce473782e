import type { DriverProfile } from '../../dev/demo/installDriver';
import type { FakeServices } from '../../dev/services/createFakeServices';
import { startHeadlessApp } from '../../dev/startHeadlessApp';
import type { Capture } from '../../src/domain/capture/Capture';
import { pressControl, renderApp } from './renderApp';
import { createDriverServices, createTestServices } from './startTestApp';

export async function openWelcome(services = createTestServices()) {
  return renderApp(await startHeadlessApp(services));
}

export async function submitWelcome(countryName = /^Jordan/) {
  await pressControl('radio', countryName);
  await pressControl('checkbox', 'I am 18 or older');
  await pressControl('button', 'Continue');
}

export async function openDisclosure(services?: FakeServices) {
  const app = await openWelcome(services);
  await submitWelcome();
  return app;
}

/** Reaches Setup as a new driver who has agreed to the disclosure. */
export async function openSetup(services?: FakeServices) {
  const app = await openDisclosure(services);
  await pressControl('button', 'I agree');
  return app;
}

export async function openSettings(
  profile?: DriverProfile,
  arrangePhone?: (services: FakeServices) => unknown,
) {
  const services = await createDriverServices(profile);
  arrangePhone?.(services);
  const app = await renderApp(await startHeadlessApp(services));
  await pressControl('button', 'Settings');
  return app;
}

export async function openCaptures(captures: Capture[] = []) {
  const app = await openSettings({}, ({ captureStorage }) => (captureStorage.captures = captures));
  await pressControl('button', /^Captures/);
  return app;
}
