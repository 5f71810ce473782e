import {
  createIdleScreen,
  createOfferScreen,
  createUnavailableScreen,
} from '../../../dev/screens/offerScreens';
import { listRecordedOffers } from '../../../dev/startHeadlessApp';
import { showScreen, showScreens, type TimedScreen } from '../../../test/helpers/offerActions';
import { startTestApp } from '../../../test/helpers/startTestApp';

jest.useFakeTimers();

const offer = createOfferScreen();
const idle = createIdleScreen();
const unavailable = createUnavailableScreen();
const spinner = createOfferScreen({ acceptLabel: 'جارٍ التحميل' });
const repricedOffer = createOfferScreen({ fare: 4 });
const emptyCard = createOfferScreen({ fare: null, pickupMin: 3, pickup: '', destination: '' });
const otherOffer = createOfferScreen({ fare: 1, pickup: 'Rainbow Street' });

test.each<[string, TimedScreen[], string]>([
  [
    'leaves at 2,999 ms',
    [
      [offer, 2999],
      [idle, 500],
    ],
    'accepted',
  ],
  [
    'leaves at 3,000 ms',
    [
      [offer, 3000],
      [idle, 500],
    ],
    'failed',
  ],
  [
    'leaves with its window',
    [
      [offer, 100],
      [{ source: 'A', windows: [] }, 500],
    ],
    'accepted',
  ],
  [
    'leaves after a spinner',
    [
      [offer, 100],
      [spinner, 2000],
      [idle, 500],
    ],
    'accepted',
  ],
  [
    'leaves after its fare changed',
    [
      [offer, 100],
      [repricedOffer, 100],
      [idle, 500],
    ],
    'accepted',
  ],
  [
    'stays with a spinner',
    [
      [offer, 100],
      [spinner, 5000],
    ],
    'failed',
  ],
  [
    'returns after 499 ms and stays',
    [
      [offer, 100],
      [idle, 499],
      [offer, 5000],
    ],
    'failed',
  ],
  [
    'returns after the deadline',
    [
      [offer, 2900],
      [idle, 200],
      [offer, 10],
      [idle, 900],
    ],
    'failed',
  ],
  [
    'is unavailable 499 ms after leaving',
    [
      [offer, 100],
      [idle, 499],
      [unavailable, 900],
    ],
    'failed',
  ],
  [
    'is replaced by another offer',
    [
      [offer, 100],
      [otherOffer, 100],
      [idle, 900],
    ],
    'failed',
  ],
  [
    'leaves just before another offer',
    [
      [offer, 100],
      [idle, 100],
      [otherOffer, 0],
    ],
    'accepted',
  ],
  [
    'stays while the other app is idle',
    [
      [offer, 100],
      [createIdleScreen('B'), 5000],
    ],
    'failed',
  ],
  [
    'leaves after a teardown frame',
    [
      [offer, 100],
      [emptyCard, 80],
      [idle, 500],
    ],
    'accepted',
  ],
  [
    'leaves before the partial frame of another offer',
    [
      [offer, 100],
      [idle, 200],
      [emptyCard, 80],
      [otherOffer, 0],
    ],
    'accepted',
  ],
])('a tapped offer that %s has the expected outcome', async (_name, screens, expected) => {
  const app = await startTestApp();

  await showScreens(app, screens);

  expect(listRecordedOffers(app)[0]).toMatchObject({ fare: 3.45, outcome: expected });
});

test.each(['A', 'B'] as const)('a spinner in App %s makes no second record', async source => {
  const app = await startTestApp();
  await showScreen(app, createOfferScreen({ source }), 100);

  await showScreen(app, createOfferScreen({ source, acceptLabel: 'جارٍ التحميل' }), 8000);

  expect(listRecordedOffers(app)).toMatchObject([
    { reason: 'tap_failed', pickup: 'Abdali Boulevard' },
  ]);
});

test.each<[string, TimedScreen[], boolean]>([
  [
    'pauses after an accepted tap',
    [
      [offer, 100],
      [idle, 500],
    ],
    false,
  ],
  ['pauses after an unconfirmed tap', [[offer, 3000]], false],
  [
    'keeps running after an "unavailable" message',
    [
      [offer, 100],
      [unavailable, 5000],
    ],
    true,
  ],
  [
    'keeps running after a replacement',
    [
      [offer, 100],
      [otherOffer, 5000],
    ],
    true,
  ],
])('pauseAfterAccept %s', async (_name, screens, expected) => {
  const app = await startTestApp({ settings: { pauseAfterAccept: true } });

  await showScreens(app, screens);

  expect(app.store.getState().settings.running).toBe(expected);
});
