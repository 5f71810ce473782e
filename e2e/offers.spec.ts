import type { AppScreen } from '../dev/preview/AppScreen';
import { expect, test } from './fixtures';

/** The demo history ends at the current time, so today's figures depend on the time of day. */
async function readFigure(app: AppScreen, name: string) {
  const label = await app.locate(new RegExp(`^${name}: \\d`)).getAttribute('aria-label');
  return Number(label?.replace(/[^\d.]/g, ''));
}

test.beforeEach(({ panel }) => panel.loadDemoDriver());

test('a matching offer is tapped, notified and spoken', async ({ panel }) => {
  await panel.sendOffer('Matching');

  await expect(panel.offerState).toHaveText('Tapped, ride assigned');
  await expect(panel.rideNotifications).toContainText(
    /3\.500 JOD.*1\.6 km.*Abdali Boulevard.*Queen Alia Airport/s,
  );
  await expect(panel.spokenText).toContainText('3 dinars and 50 piastres');
});

test('a matching offer is shown in History as accepted', async ({ app, panel }) => {
  await app.press('tab-History');

  await panel.sendOffer('Matching');

  await expect(app.locate('offer-row').first()).toContainText(
    /Accepted.*Abdali Boulevard.*Queen Alia Airport.*3\.500/,
  );
});

test('a matching offer is counted in Statistics', async ({ app, panel }) => {
  await app.press('tab-Statistics');
  const totalFare = await readFigure(app, 'Total accepted fares');
  const acceptedCount = await readFigure(app, 'Accepted');

  await panel.sendOffer('Matching');

  const expectedTotal = (totalFare + 3.5).toFixed(3);
  await expect(app.locate(`Total accepted fares: ${expectedTotal} JOD`)).toBeVisible();
  await expect(app.locate(`Accepted: ${acceptedCount + 1}`)).toBeVisible();
});

test('a cheap offer is left alone, and History gives the reason', async ({ app, panel }) => {
  await app.press('tab-History');

  await panel.sendOffer('Cheap');

  await expect(app.locate('offer-row').first()).toContainText(
    /Rejected.*Abdali Boulevard.*1\.200.*Fare outside your range/,
  );
  await expect(panel.offerState).toHaveText('Not tapped');
  await expect(panel.rideNotifications).toHaveCount(0);
  await expect(panel.spokenText).toHaveCount(0);
});
