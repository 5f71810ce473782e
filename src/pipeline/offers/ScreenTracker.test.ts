import { createIdleScreen, createOfferScreen } from '../../../dev/screens/offerScreens';
import { listRecordedOffers } from '../../../dev/startHeadlessApp';
import { sendOffer, showScreen } from '../../../test/helpers/offerActions';
import { startTestApp } from '../../../test/helpers/startTestApp';

jest.useFakeTimers();

const unreadableOffer = createOfferScreen({ fare: null });

test('records nothing for a screen that is unreadable for less than 1 s', async () => {
  const app = await startTestApp();
  await showScreen(app, unreadableOffer, 999);

  await showScreen(app, createIdleScreen(), 5000);

  expect(listRecordedOffers(app)).toEqual([]);
});

test('records a parse_error with the fields that were read, even while paused', async () => {
  const app = await startTestApp({ settings: { running: false } });

  await showScreen(app, unreadableOffer, 1000);

  expect(listRecordedOffers(app)).toMatchObject([
    {
      outcome: 'failed',
      reason: 'parse_error',
      fare: null,
      pickupMin: 4,
      pickup: 'Abdali Boulevard',
    },
  ]);
});

test('records a repainted unreadable screen once', async () => {
  const app = await startTestApp();
  await showScreen(app, unreadableOffer, 1500);

  await showScreen(app, unreadableOffer, 1500);

  expect(listRecordedOffers(app)).toHaveLength(1);
});

test('records consecutive unreadable offers separately', async () => {
  const app = await startTestApp();
  await showScreen(app, unreadableOffer, 1500);

  await showScreen(app, createOfferScreen({ fare: null, pickup: 'Rainbow Street' }), 1500);

  expect(listRecordedOffers(app)).toHaveLength(2);
});

test('updates the parse_error record when the screen becomes readable', async () => {
  const app = await startTestApp();
  await showScreen(app, unreadableOffer, 1500);

  await sendOffer(app);

  expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'accepted', fare: 3.45 }]);
});
