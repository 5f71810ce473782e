import { fireEvent, screen } from '@testing-library/react-native';
import type { DriverProfile } from '../../dev/demo/installDriver';
import type { FakeServices } from '../../dev/services/createFakeServices';
import { startHeadlessApp } from '../../dev/startHeadlessApp';
import { pressControl, renderApp } from './renderApp';
import { createDriverServices } from './startTestApp';

/** Opens Access, by default for a set-up driver without a licence. */
export async function openAccess(
  profile: DriverProfile = {},
  arrangePhone?: (services: FakeServices) => unknown,
) {
  const services = await createDriverServices({ licence: null, ...profile });
  arrangePhone?.(services);
  services.notifications.openNotification({ screen: 'access' });
  return renderApp(await startHeadlessApp(services));
}

export async function openTrial(profile?: DriverProfile) {
  const app = await openAccess(profile);
  await pressControl('button', 'Start free day');
  return app;
}

export async function submitPhoneNumber(text: string) {
  fireEvent.changeText(screen.getByLabelText('Mobile number'), text);
  await pressControl('button', 'Start free day');
}

export async function openKeyEntry(profile?: DriverProfile) {
  const app = await openAccess(profile);
  await pressControl('button', /I have a key/);
  return app;
}

export async function submitKey(text: string) {
  fireEvent.changeText(screen.getByLabelText('Key'), text);
  await pressControl('button', 'Activate key');
}
