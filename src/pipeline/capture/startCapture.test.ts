import { createIdleScreen, createOfferScreen } from '../../../dev/screens/offerScreens';
import { sendOffer, showScreen } from '../../../test/helpers/offerActions';
import { startTestApp } from '../../../test/helpers/startTestApp';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { setCaptureStatus } from '../../redux/captureSlice';

jest.useFakeTimers();

async function startWithArmedCapture() {
  const app = await startTestApp();
  app.store.dispatch(setCaptureStatus('armed'));
  await showScreen(app, createIdleScreen());
  return app;
}

test('saves nothing unless the driver arms a capture', async () => {
  const app = await startTestApp();

  await sendOffer(app);

  expect(app.services.captureStorage.captures).toEqual([]);
});

test('saves only the next offer screen', async () => {
  const app = await startWithArmedCapture();
  await sendOffer(app);

  await sendOffer(app, { fare: 5 });

  expect(app.services.captureStorage.captures).toMatchObject([
    { source: 'A', nodeTreeJson: JSON.stringify(createOfferScreen()) },
  ]);
});

test('saves a screen without an offer after "Capture now"', async () => {
  const { services } = await startWithArmedCapture();

  services.notifications.pressAction('capture');
  await services.clock.advanceTime(0);

  expect(services.captureStorage.captures).toMatchObject([
    { nodeTreeJson: JSON.stringify(createIdleScreen()) },
  ]);
});

test('times out after 5 minutes', async () => {
  const { services } = await startWithArmedCapture();

  await services.clock.advanceTime(5 * MINUTE_MS);

  expect(services.notifications.alerts.get('capture')?.title).toBe('Capture stopped');
});

test('saves nothing when the timeout passed during deep sleep', async () => {
  const app = await startWithArmedCapture();
  app.services.clock.simulateDeepSleep(HOUR_MS);

  await sendOffer(app);

  expect(app.services.captureStorage.captures).toEqual([]);
});

test('alerts when the file cannot be written', async () => {
  const app = await startWithArmedCapture();
  app.services.captureStorage.isFailing = true;

  await sendOffer(app);

  expect(app.services.notifications.alerts.get('capture')?.title).toBe('Screen not saved');
});
