import { expect, test } from './fixtures';
import { runKeysCommand } from './helpers/testServer';

test('a new driver in Jordan reaches an accepted ride in Arabic, with a trial', async ({
  app,
  panel,
}) => {
  await test.step('Welcome', async () => {
    await app.press('العربية');
    await app.press('الأردن');
    await app.press('عمري 18 سنة أو أكثر');
    await app.press('متابعة');
  });

  await test.step('Disclosure', async () => {
    await expect(app.locate('ما يقرؤه لقطة وما يضغطه')).toBeVisible();
    await expect(panel.systemSettings).toBeHidden();
    await app.press('أوافق');
    await panel.pressButton('Turn on and return');
  });

  await test.step('Setup', async () => {
    await app.press('اسمح بالإشعارات');
    await app.press('افتح إعدادات البطارية');
    await panel.pressButton('Turn on and return');
    await app.press('متابعة');
  });

  await test.step('Access', async () => {
    await app.press('ابدأ اليوم المجاني');
    await app.typeText('رقم هاتفك', '٠٧٩٥٥٥٠١٤٢');
    await app.press('ابدأ اليوم المجاني');
    await app.press('حدّد أجرتك');
  });

  await test.step('Rules', async () => {
    await app.typeText('أقل أجرة', '٢٫٤');
    await app.press('tab-Home');
    await expect(panel.statusNotification).toContainText('يعمل — المقبولة اليوم: 0');
  });

  await panel.sendOffer('Matching');

  await expect(panel.offerState).toHaveText('Tapped, ride assigned');
  await expect(panel.rideNotifications).toContainText('تم قبول رحلة · 4.200 د.أ');
  await expect(panel.spokenText).toContainText('4 دنانير و20 قرشاً. تم قبول الرحلة.');
  await expect(app.locate('المقبولة: 1')).toBeVisible();
});

test('a new driver in Saudi Arabia reaches an accepted ride in English, with a key', async ({
  app,
  panel,
}) => {
  const key = await runKeysCommand('issue', '--days', '30');

  await test.step('Welcome', async () => {
    await app.press('Saudi Arabia');
    await app.press('I am 18 or older');
    await app.press('Continue');
  });

  await test.step('Disclosure, declined at first', async () => {
    await app.press('Not now');
    await app.press('Open accessibility settings');
    await expect(app.locate('What Laqta reads and taps')).toBeVisible();
    await expect(panel.systemSettings).toBeHidden();
    await app.press('I agree');
    await panel.pressButton('Turn on and return');
  });

  await test.step('Setup, resumed after a restart', async () => {
    await app.press('Allow notifications');
    await panel.restartApp();
    await app.press('Skip battery for now');
    await app.press('Continue');
  });

  await test.step('Access', async () => {
    await app.press('I have a key');
    await app.typeText('Key', key);
    await app.press('Activate key');
    await app.press('Set your fare');
  });

  await test.step('Rules', async () => {
    await app.typeText('Lowest fare', '15');
    await app.press('tab-Home');
    await expect(panel.statusNotification).toContainText('Running — 0 accepted today');
  });

  await panel.sendOffer('Matching');

  await expect(panel.offerState).toHaveText('Tapped, ride assigned');
  await expect(panel.rideNotifications).toContainText('Ride accepted · 26.25 SAR');
  await expect(panel.spokenText).toContainText('26 riyals and 25 halalas. Ride accepted.');
  await expect(app.locate('Accepted: 1')).toBeVisible();
});
