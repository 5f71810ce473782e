import { screen } from '@testing-library/react-native';
import { createIdleScreen, createOfferScreen } from '../../../dev/screens/offerScreens';
import { createCapture } from '../../../test/helpers/createCapture';
import { showScreen } from '../../../test/helpers/offerActions';
import { actAndFlush, pressControl } from '../../../test/helpers/renderApp';
import { openCaptures, openSettings } from '../../../test/helpers/setupActions';
import { MINUTE_MS } from '../../domain/time';

async function armCapture() {
  const app = await openCaptures();
  await pressControl('button', 'Start a capture');
  return app;
}

describe('list', () => {
  test('has an empty state', async () => {
    await openCaptures();

    expect(screen.getByText('No captures yet')).toBeOnTheScreen();
  });

  test('shows the driver app and the time of a capture', async () => {
    await openCaptures([createCapture(createOfferScreen({ source: 'B' }))]);

    expect(screen.getByRole('button', { name: /^Driver App B/ })).toHaveTextContent(
      /9 Jan 2027, 11:00/,
    );
  });

  test('shows a spinner while the files are read', async () => {
    await openSettings(
      {},
      ({ captureStorage }) => (captureStorage.listCaptures = () => new Promise(() => undefined)),
    );

    await pressControl('button', /^Captures/);

    expect(screen.getByText('Loading')).toBeOnTheScreen();
  });

  test('reads the files again on Retry after a failure', async () => {
    const { services } = await openSettings(
      {},
      ({ captureStorage }) => (captureStorage.isFailing = true),
    );
    await pressControl('button', /^Captures/);
    services.captureStorage.isFailing = false;

    await pressControl('button', 'Retry');

    expect(screen.getByText('No captures yet')).toBeOnTheScreen();
  });

  test.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('after "%s" in the deletion dialog holds %i captures', async (answer, expectedCount) => {
    const { services } = await openCaptures([createCapture()]);
    await pressControl('button', /^Delete the capture/);

    await pressControl('button', answer);

    expect(services.captureStorage.captures).toHaveLength(expectedCount);
  });

  test('reports a failed deletion', async () => {
    const { services } = await openCaptures([createCapture()]);
    services.captureStorage.isFailing = true;
    await pressControl('button', /^Delete the capture/);

    await pressControl('button', 'Delete');

    expect(screen.getByText('Could not delete the capture. Try again.')).toBeOnTheScreen();
  });
});

describe('an armed capture', () => {
  test('keeps waiting on a screen without an offer', async () => {
    const app = await armCapture();

    await actAndFlush(() => showScreen(app, createIdleScreen()));

    expect(screen.getByText('Waiting for an offer')).toBeOnTheScreen();
  });

  test('saves and lists the next offer screen', async () => {
    const app = await armCapture();

    await actAndFlush(() => showScreen(app, createOfferScreen()));

    expect(screen.getByText('Screen saved')).toBeOnTheScreen();
    expect(screen.getByText('9 Jan 2027, 12:00')).toBeOnTheScreen();
  });

  test('waits for any driver app screen after "Capture now"', async () => {
    const { services } = await armCapture();

    await actAndFlush(() => services.notifications.pressAction('capture'));

    expect(screen.getByText('Waiting for your driver app')).toBeOnTheScreen();
  });

  test('saves nothing once the driver has stopped it', async () => {
    const app = await armCapture();
    await pressControl('button', 'Stop waiting');

    await actAndFlush(() => showScreen(app, createOfferScreen()));

    expect(app.services.captureStorage.captures).toEqual([]);
  });

  test('times out after 5 minutes', async () => {
    const { services } = await armCapture();

    await actAndFlush(() => services.clock.advanceTime(5 * MINUTE_MS));

    expect(screen.getByText('No offer appeared in 5 minutes')).toBeOnTheScreen();
  });

  test('reports a failed save', async () => {
    const app = await armCapture();
    app.services.captureStorage.isFailing = true;

    await actAndFlush(() => showScreen(app, createOfferScreen()));

    expect(screen.getByText('Screen not saved')).toBeOnTheScreen();
  });

  test.each([
    [1, 'armed'],
    [5, 'idle'],
  ])('left after %i minutes has status=%s', async (minuteCount, expectedStatus) => {
    const { store, services } = await armCapture();
    await actAndFlush(() => services.clock.advanceTime(minuteCount * MINUTE_MS));

    await pressControl('button', 'Back');

    expect(store.getState().capture.status).toBe(expectedStatus);
  });
});

test.each(['off', 'disconnected'] as const)(
  'cannot start with serviceState=%s',
  async serviceState => {
    const { services } = await openCaptures();

    await actAndFlush(() => services.accessibility.setState(serviceState));

    expect(screen.getByRole('button', { name: 'Start a capture' })).toBeDisabled();
  },
);

test('leads to Setup while the service is off', async () => {
  const { services } = await openCaptures();
  await actAndFlush(() => services.accessibility.setState('off'));

  await pressControl('button', 'Open setup');

  expect(screen.getByText('Set up your phone')).toBeOnTheScreen();
});
