import { expect, test } from './fixtures';

test.beforeEach(({ panel }) => panel.loadDemoDriver());

test('a matching offer is tapped, notified and spoken', async ({ panel }) => {
  await panel.sendOffer('Matching');

  await expect(panel.offerState).toHaveText('Tapped, ride assigned');
  await expect(panel.rideNotifications).toContainText('3.500 JOD');
  await expect(panel.spokenText).toContainText('3 dinars and 50 piastres');
});
