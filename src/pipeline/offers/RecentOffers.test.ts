import { createIdleScreen, createOfferScreen } from '../../../dev/screens/offerScreens';
import { createRestartedServices } from '../../../dev/services/createRestartedServices';
import { flushPromises } from '../../../dev/services/flushPromises';
import { listRecordedOffers, startHeadlessApp } from '../../../dev/startHeadlessApp';
import {
  sendOffer,
  showScreen,
  showScreens,
  type TimedScreen,
} from '../../../test/helpers/offerActions';
import { restartApp, startTestApp } from '../../../test/helpers/startTestApp';

jest.useFakeTimers();

const NO_ADDRESSES = { pickup: '', destination: '' };

describe.each(['A', 'B'] as const)('in App %s', source => {
  const idle = createIdleScreen(source);
  const match = createOfferScreen({ source });
  const partialMatch = createOfferScreen({ source, ...NO_ADDRESSES });
  const nearerPartialMatch = createOfferScreen({ source, pickupMin: 3, ...NO_ADDRESSES });
  const loadingMatch = createOfferScreen({ source, pickup: 'Loading…', destination: '' });
  const otherMatch = createOfferScreen({ source, pickup: 'Rainbow Street' });
  const farOffer = createOfferScreen({ source, pickupMin: 9 });
  const lowFare = createOfferScreen({ source, fare: 1 });
  const partialLowFare = createOfferScreen({ source, fare: 1, ...NO_ADDRESSES });

  test.each<[string, number, number, TimedScreen[]]>([
    [
      'a repaint',
      1,
      1,
      [
        [match, 4000],
        [match, 100],
      ],
    ],
    [
      'a return 30 s after leaving',
      1,
      0,
      [
        [lowFare, 40_000],
        [idle, 30_000],
        [lowFare, 0],
      ],
    ],
    [
      'a return after more than 30 s',
      2,
      0,
      [
        [lowFare, 100],
        [idle, 30_001],
        [lowFare, 0],
      ],
    ],
    [
      'the return of an accepted offer',
      1,
      1,
      [
        [match, 100],
        [idle, 5000],
        [match, 0],
      ],
    ],
    [
      'late addresses',
      1,
      1,
      [
        [partialMatch, 80],
        [match, 80],
      ],
    ],
    [
      'a teardown frame without addresses',
      1,
      0,
      [
        [lowFare, 900],
        [partialLowFare, 80],
      ],
    ],
    [
      'a rejected offer that returns with late addresses',
      1,
      0,
      [
        [lowFare, 100],
        [idle, 5000],
        [partialLowFare, 80],
        [lowFare, 0],
      ],
    ],
    [
      'an accepted offer that returns with late addresses',
      1,
      1,
      [
        [match, 100],
        [idle, 5000],
        [partialMatch, 80],
        [match, 0],
      ],
    ],
    [
      'the same fare from another pickup',
      2,
      2,
      [
        [match, 100],
        [idle, 5000],
        [otherMatch, 0],
      ],
    ],
    [
      'the same fare from another pickup that arrives late',
      2,
      2,
      [
        [match, 100],
        [idle, 5000],
        [partialMatch, 80],
        [otherMatch, 0],
      ],
    ],
    [
      'a replacement whose pickup arrives late',
      2,
      1,
      [
        [farOffer, 900],
        [partialMatch, 80],
        [otherMatch, 0],
      ],
    ],
    [
      'another fare from the same pickup',
      2,
      1,
      [
        [lowFare, 900],
        [match, 0],
      ],
    ],
    [
      'a teardown frame with a new pickup time',
      1,
      1,
      [
        [match, 200],
        [nearerPartialMatch, 80],
      ],
    ],
    [
      'addresses that replace a placeholder',
      1,
      1,
      [
        [loadingMatch, 80],
        [match, 80],
      ],
    ],
  ])('%s gives recordCount=%d and tapCount=%d', async (_name, recordCount, tapCount, screens) => {
    const app = await startTestApp();

    await showScreens(app, screens);

    expect(listRecordedOffers(app)).toHaveLength(recordCount);
    expect(app.services.accessibility.taps).toHaveLength(tapCount);
  });

  test.each([
    ['before its addresses arrive', partialLowFare, lowFare],
    ['during its teardown', lowFare, partialLowFare],
  ])('an offer has one record after a process kill %s', async (_name, firstFrame, secondFrame) => {
    const firstApp = await startTestApp();
    await showScreen(firstApp, firstFrame, 50);
    const app = await restartApp(firstApp);

    await showScreen(app, secondFrame);

    expect(listRecordedOffers(app)).toHaveLength(1);
  });

  test('late addresses complete the record', async () => {
    const app = await startTestApp();
    await showScreen(app, partialMatch, 80);

    await showScreen(app, match);

    expect(listRecordedOffers(app)).toMatchObject([
      { pickup: 'Abdali Boulevard', destination: 'City Mall' },
    ]);
  });
});

test('records the same offer in both apps separately', async () => {
  const app = await startTestApp();
  await sendOffer(app, { source: 'A', fare: 1 });

  await sendOffer(app, { source: 'B', fare: 1 });

  expect(listRecordedOffers(app)).toMatchObject([{ source: 'A' }, { source: 'B' }]);
});

describe('after a process kill during a pending tap', () => {
  async function restartDuringTap(settings = {}) {
    const app = await startTestApp({ settings });
    await showScreen(app, createOfferScreen(), 100);
    return restartApp(app);
  }

  test('the offer is not tapped again', async () => {
    const app = await restartDuringTap();

    await showScreen(app, createOfferScreen());

    expect(app.services.accessibility.taps).toEqual([]);
  });

  test('the offer has one tap_failed record', async () => {
    const app = await restartDuringTap();

    await showScreen(app, createOfferScreen());

    expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'failed', reason: 'tap_failed' }]);
  });

  test('the driver is told to check the app', async () => {
    const { services } = await restartDuringTap();

    expect([...services.notifications.rides.values()]).toMatchObject([
      { title: 'Not confirmed, check the app' },
    ]);
  });

  test('pauseAfterAccept pauses', async () => {
    const { store } = await restartDuringTap({ pauseAfterAccept: true });

    expect(store.getState().settings.running).toBe(false);
  });
});

test("updates the previous process's record once history has loaded", async () => {
  const firstApp = await startTestApp();
  await showScreen(firstApp, createOfferScreen({ pickupMin: 6 }), 100);
  const services = createRestartedServices(firstApp.services);
  const resumeReads = services.storage.suspendReads(key => key.includes('history'));
  const app = await startHeadlessApp(services);
  await sendOffer(app, { pickupMin: 5 });

  resumeReads();
  await flushPromises();

  expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'accepted', pickupMin: 5 }]);
});

test('pauses after an interrupted tap however late the process restarts', async () => {
  const firstApp = await startTestApp({ settings: { pauseAfterAccept: true } });
  await showScreen(firstApp, createOfferScreen(), 100);
  firstApp.services.clock.simulateDeepSleep(600_000);

  const { store } = await restartApp(firstApp);

  expect(store.getState().settings.running).toBe(false);
});

test('restores a record whose history page the previous process did not write', async () => {
  const firstApp = await startTestApp();
  firstApp.services.storage.shouldFailWrite = key => key.includes('history');
  await sendOffer(firstApp);

  const app = await restartApp(firstApp);

  expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'accepted' }]);
});
