import { sendOffer } from '../../../test/helpers/offerActions';
import { restartApp, startTestApp } from '../../../test/helpers/startTestApp';

jest.useFakeTimers();

async function startWithFares(fares: (number | null)[]) {
  const app = await startTestApp();
  const showAlert = jest.spyOn(app.services.notifications, 'showAlert');
  for (const [index, fare] of fares.entries())
    await sendOffer(app, { fare, pickup: `Gate ${index}` });
  return { app, showAlert };
}

test.each([
  [[null, null], 0],
  [[null, null, 1, null], 0],
  [[null, null, null], 1],
  [[null, null, null, null, null, null], 1],
])('after the fares %j, alerts %d times', async (fares, expected) => {
  const { showAlert } = await startWithFares(fares);

  expect(showAlert).toHaveBeenCalledTimes(expected);
});

test('withdraws the alert after a readable offer', async () => {
  const { app } = await startWithFares([null, null, null, 1]);

  expect(app.services.notifications.alerts.has('app_unreadable')).toBe(false);
});

test('does not alert again after a restart', async () => {
  const { app } = await startWithFares([null, null, null]);

  const { services } = await restartApp(app);

  expect(services.notifications.alerts.has('app_unreadable')).toBe(false);
});
