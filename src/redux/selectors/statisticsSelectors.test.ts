import { createOfferScreen } from '../../../dev/screens/offerScreens';
import { createOffer } from '../../../test/helpers/createOffer';
import { showScreen } from '../../../test/helpers/offerActions';
import { startTestApp } from '../../../test/helpers/startTestApp';
import type { Offer } from '../../domain/offer/Offer';
import { selectFareBuckets, selectRulePreview, selectStatistics } from './statisticsSelectors';

jest.useFakeTimers();

async function createState(overrides: Partial<Offer>[]) {
  const { store } = await startTestApp({ offers: overrides.map(createOffer) });
  return store.getState();
}

test('gives zeros and no average without offers', async () => {
  expect(selectStatistics(await createState([]), 'today')).toEqual({
    receivedCount: 0,
    acceptedCount: 0,
    totalFare: 0,
    averageFare: null,
    acceptanceRate: 0,
    reasonCounts: [],
  });
});

test.each([
  ['today', '2027-01-08T20:59:59.999Z', '2027-01-08T21:00:00.000Z'],
  ['last7Days', '2027-01-02T08:59:59.999Z', '2027-01-02T09:00:00.000Z'],
  ['last30Days', '2026-12-10T08:59:59.999Z', '2026-12-10T09:00:00.000Z'],
] as const)('%s excludes %s and includes %s', async (period, excludedTime, includedTime) => {
  const state = await createState([
    { receivedAt: excludedTime, fare: 1 },
    { receivedAt: includedTime, fare: 2 },
  ]);

  expect(selectStatistics(state, period).totalFare).toBe(2);
});

test('sums fares without floating-point error', async () => {
  const state = await createState([{ fare: 0.1 }, { fare: 0.2 }]);

  expect(selectStatistics(state, 'today').totalFare).toBe(0.3);
});

test('leaves fares in another currency out of the total and the average', async () => {
  const state = await createState([{ fare: 3 }, { fare: 25, currency: 'SAR' }]);

  expect(selectStatistics(state, 'today')).toMatchObject({
    acceptedCount: 2,
    totalFare: 3,
    averageFare: 3,
  });
});

test('rounds the acceptance rate to one decimal', async () => {
  const state = await createState([{}, {}, { outcome: 'rejected', reason: 'paused' }]);

  expect(selectStatistics(state, 'today').acceptanceRate).toBe(66.7);
});

test('lists the most frequent reason first', async () => {
  const paused = { outcome: 'rejected', reason: 'paused' } as const;
  const state = await createState([{ outcome: 'failed', reason: 'tap_failed' }, paused, paused]);

  expect(selectStatistics(state, 'today').reasonCounts).toEqual([
    { reason: 'paused', offerCount: 2 },
    { reason: 'tap_failed', offerCount: 1 },
  ]);
});

test('does not count a pending tap as a failure', async () => {
  const app = await startTestApp();

  await showScreen(app, createOfferScreen());

  expect(selectStatistics(app.store.getState(), 'today').reasonCounts).toEqual([]);
});

test("groups today's fares by local hour, in any arrival order", async () => {
  const state = await createState([
    { receivedAt: '2027-01-09T08:00:00.000Z', fare: 2 },
    { receivedAt: '2027-01-09T06:59:00.000Z', fare: 3 },
    { receivedAt: '2027-01-09T08:59:00.000Z', fare: 4 },
  ]);

  const totals = selectFareBuckets(state, 'today').map(bucket => bucket.totalFare);

  expect(totals.slice(8, 13)).toEqual([0, 3, 0, 6, 0]);
});

test('previews the rule on offers of any outcome', async () => {
  const state = await createState([
    { fare: 1 },
    { fare: 3 },
    { fare: 5, outcome: 'rejected', reason: 'paused' },
    { fare: 7, outcome: 'failed', reason: 'parse_error' },
  ]);

  expect(selectRulePreview(state)).toEqual({ offerCount: 4, matchCount: 2, averageFare: 4 });
});
