import type { AppScreen } from '../dev/preview/AppScreen';
import { expect, test } from './fixtures';
import { PreviewPanel } from './helpers/PreviewPanel';
import { runKeysCommand } from './helpers/testServer';

async function completeSetup(app: AppScreen, panel: PreviewPanel) {
  await panel.setSwitch('Allow notifications', true);
  await panel.setSwitch('Unrestricted battery', true);
  await app.press('Jordan');
  await app.press('I am 18 or older');
  await app.press('Continue');
  await app.press('I agree');
  await panel.pressButton('Turn on and return');
  await app.press('Continue');
  await expect(app.locate('Get access')).toBeVisible();
}

async function submitPhoneNumber(app: AppScreen, text: string) {
  await app.press('Start free day');
  await app.typeText('Mobile number', text);
  await app.press('Start free day');
}

async function setFare(app: AppScreen, panel: PreviewPanel) {
  await app.press('Set your fare');
  await app.typeText('Lowest fare', '2');
  await app.press('tab-Home');
  await expect(panel.statusNotification).toContainText('Running');
}

test.beforeEach(({ app, panel }) => completeSetup(app, panel));

test('check 6: a free day starts, and its number is refused a second one', async ({
  app,
  panel,
}) => {
  await submitPhoneNumber(app, '079 000 0001');
  await expect(app.locate('Your free day has started')).toBeVisible();
  await panel.resetPhone();
  await completeSetup(app, panel);

  await submitPhoneNumber(app, '+962 79 000 0001');

  await expect(app.locate('This number has had its free day')).toBeVisible();
  await app.press('See plans');
  await expect(app.locate('No access yet')).toBeVisible();
});

test('an issued key accepts offers until the check after its revocation', async ({
  app,
  panel,
}) => {
  const key = await runKeysCommand('issue', '--days', '30');
  await app.press('I have a key');
  await app.typeText('Key', key.toLowerCase());
  await app.press('Activate key');
  await setFare(app, panel);
  await panel.sendOffer('Matching');
  await expect(panel.offerState).toHaveText('Tapped, ride assigned');

  await runKeysCommand('revoke', key);
  await panel.pressButton('+6 hours');

  await expect(panel.alertNotifications).toContainText('Laqta stopped accepting offers');
  await app.press('tab-History');
  await panel.sendOffer('Matching');
  await expect(app.locate('No access')).toBeVisible();
  await expect(panel.offerState).toHaveText('Not tapped');
});

test('a subscription is bought and accepts offers', async ({ app, panel }) => {
  await app.press('Subscribe');
  await expect(app.locate('You are subscribed')).toBeVisible();
  await setFare(app, panel);

  await panel.sendOffer('Matching');

  await expect(panel.offerState).toHaveText('Tapped, ride assigned');
});

test('a cancelled purchase changes nothing', async ({ app, panel }) => {
  await panel.selectOption('Next purchase', 'Is cancelled');

  await app.press('Subscribe');

  await expect(app.locate('Purchase cancelled')).toBeVisible();
  await expect(app.locate('No access yet')).toBeVisible();
});

test('a pending purchase gives access once it is paid', async ({ app, panel }) => {
  await panel.selectOption('Next purchase', 'Is pending');
  await app.press('Subscribe');
  await expect(app.locate('Waiting for payment')).toBeVisible();

  await panel.pressButton('Complete payment');

  await expect(app.locate('You are subscribed')).toBeVisible();
});

test('a failed purchase can be retried', async ({ app, panel }) => {
  await panel.selectOption('Next purchase', 'Fails');
  await app.press('Subscribe');
  await expect(app.locate('Google Play had a problem')).toBeVisible();
  await panel.selectOption('Next purchase', 'Succeeds');

  await app.press('Retry');

  await expect(app.locate('You are subscribed')).toBeVisible();
});

test('a purchase paid while offline survives a restart and is confirmed on reconnect', async ({
  app,
  panel,
}) => {
  await panel.setSwitch('Network', false);
  await app.press('Subscribe');
  await expect(app.locate('Confirming your payment')).toBeVisible();
  await panel.restartApp();
  await expect(app.locate('Confirming your payment')).toBeVisible();

  await panel.setSwitch('Network', true);

  await expect(app.locate('You are subscribed')).toBeVisible();
});

test('a restore ends access on the previous phone', async ({ app, panel, page, browser }) => {
  await app.press('Subscribe');
  await setFare(app, panel);
  // A restart saves the phone to the browser's storage, from which a second context can run it.
  await panel.restartApp();
  const previousPhoneState = await page.context().storageState();
  await panel.resetPhone();
  await completeSetup(app, panel);
  await expect(app.locate('You already have a subscription')).toBeVisible();

  await app.press('Restore');

  await expect(app.locate('You are subscribed')).toBeVisible();
  const previousPhone = await browser.newPage({ storageState: previousPhoneState });
  await previousPhone.goto(page.url());
  await expect(new PreviewPanel(previousPhone).alertNotifications).toContainText(
    'Laqta stopped accepting offers',
  );
  await previousPhone.close();
});
