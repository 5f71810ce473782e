import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';
import { startTestApp } from '../../../test/helpers/startTestApp';

async function renderCrashedApp() {
  const app = await startTestApp();
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(app.services.notifications, 'onOpen').mockImplementationOnce(() => {
    throw new RangeError('Simulated UI failure');
  });
  await renderApp(app);
  consoleError.mockRestore();
  return app;
}

test('replaces a crashed UI with an explanation', async () => {
  await renderCrashedApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('stores a crash report', async () => {
  const { store } = await renderCrashedApp();

  expect(store.getState().crash.report?.errorName).toBe('RangeError');
});

test('mounts the UI again on Retry', async () => {
  await renderCrashedApp();

  await pressControl('button', 'Retry');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
