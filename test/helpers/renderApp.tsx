import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { DriverProfile } from '../../dev/demo/installDriver';
import { flushPromises } from '../../dev/services/flushPromises';
import type { HeadlessApp } from '../../dev/startHeadlessApp';
import { App } from '../../src/App';
import { startTestApp } from './startTestApp';

// Navigators and charts start timers that would otherwise fire outside `act`, or after the test.
jest.useFakeTimers();

/** Runs `action`, then the promise callbacks and renders that follow it. */
export async function actAndFlush(action: () => unknown = () => undefined) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

/** Mounts the whole UI on a started app. */
export async function renderApp(app: HeadlessApp) {
  render(<App store={app.store} services={app.services} />);
  await actAndFlush();
  return app;
}

/** Starts the app of a set-up driver and mounts its UI, which opens on Home. */
export async function renderDriverApp(profile?: DriverProfile) {
  return renderApp(await startTestApp(profile));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await actAndFlush();
}
