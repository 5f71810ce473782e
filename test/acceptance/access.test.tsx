import { screen } from '@testing-library/react-native';
import { listRecordedOffers } from '../../dev/startHeadlessApp';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { startTrial } from '../../src/redux/licenceThunks';
import { openTrial, submitPhoneNumber } from '../helpers/accessActions';
import {
  readAccess,
  setOnline,
  skipTime,
  startAppWithKey,
  startOtherPhone,
} from '../helpers/licenceActions';
import { sendOffer } from '../helpers/offerActions';

// Global timers never advance here, as on a phone with another app in front.
jest.useFakeTimers();

async function startOfflineAfterExpiry(hourCount: number) {
  const app = await startAppWithKey();
  await setOnline(app, false);
  await skipTime(app, 30 * DAY_MS + hourCount * HOUR_MS);
  return app;
}

test('check 6: refuses a second free day for a number, and grants no access', async () => {
  const app = await openTrial();
  const otherApp = await startOtherPhone(app.services);
  await otherApp.store.dispatch(startTrial('+962790000001'));

  await submitPhoneNumber('0790000001');

  expect(screen.getByText('This number has had its free day')).toBeOnTheScreen();
  expect(readAccess(app).isGranted).toBe(false);
});

test('check 11: accepts an offer 10 h after expiry while offline', async () => {
  const app = await startOfflineAfterExpiry(10);

  await sendOffer(app);

  expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'accepted' }]);
});

test('check 11: logs an offer as no_licence 25 h after expiry while offline', async () => {
  const app = await startOfflineAfterExpiry(25);

  await sendOffer(app);

  expect(app.services.accessibility.taps).toEqual([]);
  expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'rejected', reason: 'no_licence' }]);
});
