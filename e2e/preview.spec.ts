import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import type { PreviewPanel } from './helpers/PreviewPanel';

async function loadDriverAndReadDeviceId(page: Page, panel: PreviewPanel) {
  const [request] = await Promise.all([page.waitForRequest('**/licence'), panel.loadDemoDriver()]);
  return request.headerValue('X-Device-Id');
}

test('a pause from the notification survives a page reload', async ({ panel }) => {
  await panel.loadDemoDriver();
  await panel.pressButton('Pause');

  await panel.restartApp();

  await expect(panel.statusNotification).toContainText('Paused');
});

test('a reset returns to Welcome', async ({ app, panel }) => {
  await panel.loadDemoDriver();

  await panel.resetPhone();

  await expect(app.locate('I am 18 or older').first()).toBeVisible();
});

test('each new phone has its own device ID', async ({ page, panel }) => {
  const firstDeviceId = await loadDriverAndReadDeviceId(page, panel);

  const secondDeviceId = await loadDriverAndReadDeviceId(page, panel);

  expect(secondDeviceId).not.toBe(firstDeviceId);
});

test('a tap on a ride notification opens its offer', async ({ app, panel }) => {
  await panel.loadDemoDriver();
  await panel.sendOffer('Matching');

  await panel.rideNotifications.getByRole('button').click();

  await expect(app.locate('Tapped in 24 ms')).toBeVisible();
});
