import { createOfferScreen } from '../../../dev/screens/offerScreens';
import { sendOffer, showScreen } from '../../../test/helpers/offerActions';
import { startTestApp } from '../../../test/helpers/startTestApp';

jest.useFakeTimers();

test('speaks an accepted ride, fare first', async () => {
  const app = await startTestApp();

  await sendOffer(app);

  expect(app.services.speech.utterances).toEqual([
    {
      text: '3 dinars and 45 piastres. Ride accepted. 4 minutes away. From Abdali Boulevard. To City Mall.',
      language: 'en',
    },
  ]);
});

test.each([
  [{ language: 'ar', voiceLang: null }, 'ar'],
  [{ language: 'ar', voiceLang: 'en' }, 'en'],
] as const)('with %j, speaks in %s', async (settings, expected) => {
  const app = await startTestApp({ settings });

  await sendOffer(app);

  expect(app.services.speech.utterances).toMatchObject([{ language: expected }]);
});

test.each([
  [{ voiceEnabled: false }, 'normal', 0],
  [{ quietOnSilent: true }, 'silent', 0],
  [{ quietOnSilent: false }, 'silent', 1],
] as const)(
  'with %j and ringer mode %s, has %d utterances',
  async (settings, ringerMode, expected) => {
    const app = await startTestApp({ settings });
    app.services.speech.ringerMode = ringerMode;

    await sendOffer(app);

    expect(app.services.speech.utterances).toHaveLength(expected);
  },
);

test('notifies in the interface language', async () => {
  const app = await startTestApp({ settings: { language: 'ar' } });

  await sendOffer(app);

  expect([...app.services.notifications.rides.values()]).toMatchObject([
    { title: 'تم قبول رحلة · 3.450 د.أ' },
  ]);
});

test('offers Resume in the notification after pauseAfterAccept', async () => {
  const app = await startTestApp({ settings: { pauseAfterAccept: true } });

  await sendOffer(app);

  expect([...app.services.notifications.rides.values()]).toMatchObject([
    { buttons: [{ action: 'resume', label: 'Resume' }] },
  ]);
});

test('notifies an unconfirmed tap without speech', async () => {
  const app = await startTestApp();

  await showScreen(app, createOfferScreen(), 3000);

  expect([...app.services.notifications.rides.values()]).toMatchObject([
    { title: 'Not confirmed, check the app' },
  ]);
  expect(app.services.speech.utterances).toEqual([]);
});

test('does not notify a rejected offer', async () => {
  const app = await startTestApp();

  await sendOffer(app, { fare: 1 });

  expect(app.services.notifications.rides.size).toBe(0);
});
