import { screen } from '@testing-library/react-native';
import { startHeadlessApp } from '../../../dev/startHeadlessApp';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';
import { createDriverServices } from '../../../test/helpers/startTestApp';

async function renderWithUnreadableStorage() {
  const services = await createDriverServices();
  services.storage.shouldFailRead = () => true;
  return renderApp(await startHeadlessApp(services));
}

test('shows the splash while stored state loads', async () => {
  const services = await createDriverServices();
  services.storage.suspendReads(() => true);

  await renderApp(await startHeadlessApp(services));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toHaveTextContent('Laqta');
});

test('reports unreadable storage', async () => {
  await renderWithUnreadableStorage();

  expect(screen.getByText('Could not open your saved settings')).toBeOnTheScreen();
});

test('opens Home when Retry reads the storage', async () => {
  const { services } = await renderWithUnreadableStorage();
  services.storage.shouldFailRead = () => false;

  await pressControl('button', 'Retry');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
