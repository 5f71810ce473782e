import { listRecordedOffers } from '../../dev/startHeadlessApp';
import { sendOffer } from '../helpers/offerActions';
import { startTestApp } from '../helpers/startTestApp';

// Global timers never advance here, as on a phone with another app in front.
jest.useFakeTimers();

const SAUDI_DRIVER = {
  country: 'SA',
  rule: { fareMode: 'range', minFare: 3, maxFare: 8, maxPickupMin: 5 },
} as const;

test('check 1: rejects a fare below the minimum without a tap', async () => {
  const app = await startTestApp({ rule: { fareMode: 'min', minFare: 2 } });

  await sendOffer(app, { fare: 1.5 });

  expect(app.services.accessibility.taps).toEqual([]);
  expect(listRecordedOffers(app)).toMatchObject([
    { outcome: 'rejected', reason: 'fare_below_min' },
  ]);
});

test('check 2: accepts a matching offer and notifies its fare, distance and addresses', async () => {
  const app = await startTestApp(SAUDI_DRIVER);

  await sendOffer(app, {
    currency: 'SAR',
    fare: 6,
    pickupMin: 4,
    pickup: 'Riyadh Park',
    destination: 'Diriyah',
  });

  expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'accepted', reason: null }]);
  expect([...app.services.notifications.rides.values()]).toEqual([
    {
      title: 'Ride accepted · 6.00 SAR',
      body: '4 min · 1.6 km · Driver App A\nFrom: Riyadh Park\nTo: Diriyah',
      buttons: [],
    },
  ]);
});

test('check 3: rejects a pickup that is too far', async () => {
  const app = await startTestApp(SAUDI_DRIVER);

  await sendOffer(app, { currency: 'SAR', fare: 6, pickupMin: 9 });

  expect(listRecordedOffers(app)).toMatchObject([
    { outcome: 'rejected', reason: 'pickup_too_far' },
  ]);
});

test('check 4: ignores App B offers in Saudi Arabia', async () => {
  const app = await startTestApp(SAUDI_DRIVER);

  await sendOffer(app, { source: 'B', currency: 'SAR', fare: 6 });

  expect(app.services.accessibility.taps).toEqual([]);
  expect(listRecordedOffers(app)).toEqual([]);
});

test('check 7: does not tap after Pause in the status notification', async () => {
  const app = await startTestApp();
  app.services.notifications.pressAction('pause');

  await sendOffer(app);

  expect(app.services.accessibility.taps).toEqual([]);
  expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'rejected', reason: 'paused' }]);
});

test('check 10: notifies without speech while the phone is on vibrate', async () => {
  const app = await startTestApp({ settings: { voiceEnabled: true, quietOnSilent: true } });
  app.services.speech.ringerMode = 'vibrate';

  await sendOffer(app);

  expect(app.services.notifications.rides.size).toBe(1);
  expect(app.services.speech.utterances).toEqual([]);
});
