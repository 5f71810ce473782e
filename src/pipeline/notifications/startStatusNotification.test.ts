import { startHeadlessApp } from '../../../dev/startHeadlessApp';
import { sendOffer } from '../../../test/helpers/offerActions';
import { createDriverServices, startTestApp } from '../../../test/helpers/startTestApp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';

jest.useFakeTimers();

test("shows today's accepted count with a Pause button", async () => {
  const app = await startTestApp();

  await sendOffer(app);

  expect(app.services.notifications.status).toMatchObject({
    title: 'Running — 1 accepted today',
    buttons: [{ action: 'pause', label: 'Pause' }],
  });
});

test('shows Resume as soon as Pause is pressed', async () => {
  const { services } = await startTestApp();

  services.notifications.pressAction('pause');

  expect(services.notifications.status).toMatchObject({
    title: 'Paused — 0 accepted today',
    buttons: [{ action: 'resume', label: 'Resume' }],
  });
});

test('resets the count at local midnight', async () => {
  const app = await startTestApp();
  await sendOffer(app);

  await app.services.clock.advanceTime(12 * HOUR_MS);

  expect(app.services.notifications.status?.title).toBe('Running — 0 accepted today');
});

test('reads "Service off" when the service is switched off', async () => {
  const { services } = await startTestApp();

  services.accessibility.setState('off');

  expect(services.notifications.status).toMatchObject({ title: 'Service off', buttons: [] });
});

test('stops reading "Running" at the instant that the grace period ends', async () => {
  const { services } = await startTestApp({ licence: { remainingMs: 5000 - DAY_MS } });

  await services.clock.advanceTime(5000);

  expect(services.notifications.status?.title).toBe('No access');
});

test('is not shown before the disclosure is accepted', async () => {
  const { services } = await startTestApp({ settings: { disclosureAccepted: false } });

  expect(services.notifications.status).toBeNull();
});

test('reads "Running" within a minute after a driver app is installed', async () => {
  const services = await createDriverServices();
  services.accessibility.installedApps = [];
  await startHeadlessApp(services);
  services.accessibility.installedApps = [{ source: 'A', label: '' }];

  await services.clock.advanceTime(MINUTE_MS);

  expect(services.notifications.status?.title).toBe('Running — 0 accepted today');
});
