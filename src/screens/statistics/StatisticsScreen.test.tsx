import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';
import { createOffer } from '../../../test/helpers/createOffer';
import { actAndFlush, pressControl, renderDriverApp } from '../../../test/helpers/renderApp';
import type { Offer } from '../../domain/offer/Offer';
import { markKeyLoading } from '../../redux/storageSlice';

const MIXED_OFFERS = [
  createOffer(),
  createOffer({ outcome: 'rejected', reason: 'pickup_too_far' }),
  createOffer({ outcome: 'rejected', reason: 'pickup_too_far' }),
  createOffer({ outcome: 'failed', reason: 'tap_failed' }),
];

const DATED_OFFERS = [
  createOffer({ receivedAt: '2026-12-20T08:00:00.000Z', fare: 7 }),
  createOffer({ receivedAt: '2027-01-08T08:00:00.000Z', fare: 5 }),
  createOffer({ receivedAt: '2027-01-09T08:00:00.000Z', fare: 3 }),
];

async function renderStatistics(offers: Offer[]) {
  const app = await renderDriverApp({ offers });
  await pressControl('tab', 'Statistics');
  return app;
}

test('shows zeros and no average for an empty period', async () => {
  await renderStatistics([]);

  expect(screen.getByText('No offers today')).toBeOnTheScreen();
  expect(screen.getByLabelText('Offers: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rate: 0.0%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average: —')).toBeOnTheScreen();
});

test('shows no figures while history loads', async () => {
  const { store } = await renderStatistics([]);

  await actAndFlush(() => store.dispatch(markKeyLoading('history')));

  expect(screen.getByLabelText('Offers: —')).toBeOnTheScreen();
});

test.each([
  ['Today', '3.000', 'Best hour: 11:00 · 3.000 JOD'],
  ['7 days', '8.000', 'Best day: Yesterday · 5.000 JOD'],
  ['30 days', '15.000', 'Best day: Sunday, 20 Dec · 7.000 JOD'],
])('shows the fares of %s', async (period, expectedTotal, expectedCaption) => {
  await renderStatistics(DATED_OFFERS);

  await pressControl('radio', period);

  expect(screen.getByLabelText(`Total accepted fares: ${expectedTotal} JOD`)).toBeOnTheScreen();
  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

test('describes the fare chart to screen readers', async () => {
  await renderStatistics(DATED_OFFERS);

  await pressControl('radio', '7 days');

  expect(screen.getByRole('img')).toHaveAccessibleName('Yesterday: 5.000 JOD; Today: 3.000 JOD');
});

test('counts each reason', async () => {
  await renderStatistics(MIXED_OFFERS);

  expect(screen.getByLabelText('Pickup too far: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accept not confirmed: 1')).toBeOnTheScreen();
});

test('scales the reason bars to received minus accepted', async () => {
  await renderStatistics(MIXED_OFFERS);
  const frames = screen.getAllByTestId('chart-frame', { includeHiddenElements: true });

  frames.forEach(frame => fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 300 } } }));

  const [firstBar, secondBar] = screen.UNSAFE_getAllByType(BarChart);
  expect(firstBar).toMatchObject({ props: { data: [{ value: 2 }], maxValue: 3 } });
  expect(secondBar).toMatchObject({ props: { data: [{ value: 1 }], maxValue: 3 } });
});

test('totals only the current currency', async () => {
  await renderStatistics([createOffer({ fare: 20, currency: 'SAR' }), createOffer({ fare: 3 })]);

  expect(screen.getByLabelText('Total accepted fares: 3.000 JOD')).toBeOnTheScreen();
});
