import { screen } from '@testing-library/react-native';
import { generateOffers } from '../../../dev/demo/generateOffers';
import { createOfferScreen } from '../../../dev/screens/offerScreens';
import type { FakeKeyValueStorage } from '../../../dev/services/FakeKeyValueStorage';
import { startHeadlessApp } from '../../../dev/startHeadlessApp';
import { createOffer } from '../../../test/helpers/createOffer';
import { showScreen } from '../../../test/helpers/offerActions';
import { actAndFlush, pressControl, renderApp } from '../../../test/helpers/renderApp';
import { createDriverServices, START_TIME } from '../../../test/helpers/startTestApp';
import type { Offer } from '../../domain/offer/Offer';

async function renderHistory(
  offers: Offer[],
  arrangeStorage?: (storage: FakeKeyValueStorage) => unknown,
) {
  const services = await createDriverServices({ offers });
  arrangeStorage?.(services.storage);
  const app = await renderApp(await startHeadlessApp(services));
  await pressControl('tab', 'History');
  return app;
}

test('says that no offers are recorded', async () => {
  await renderHistory([]);

  expect(screen.getByText('No offers recorded yet.')).toBeOnTheScreen();
});

test('shows progress instead of the empty state while history loads', async () => {
  await renderHistory([createOffer()], storage =>
    storage.suspendReads(key => key.includes('history')),
  );

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('No offers recorded yet.')).toBeNull();
});

test('shows every field of an offer in its row', async () => {
  await renderHistory([createOffer({ outcome: 'rejected', reason: 'pickup_too_far' })]);

  expect(screen.getByTestId('offer-row')).toHaveTextContent(
    /11:00 · Driver App A.*Rejected.*Abdali Boulevard.*City Mall3\.450JOD.*4 min · 1\.6 kmPickup too far/,
  );
});

test('groups offers by local day, newest first', async () => {
  const times = [
    '2027-01-07T10:00:00.000Z',
    '2027-01-08T20:59:00.000Z',
    '2027-01-08T21:00:00.000Z',
  ];

  await renderHistory(times.map(receivedAt => createOffer({ receivedAt })));

  const headings = screen.getAllByRole('heading', { name: /1 offer · 1 accepted/ });
  expect(headings[0]).toHaveTextContent(/^Today/);
  expect(headings[1]).toHaveTextContent(/^Yesterday/);
  expect(headings[2]).toHaveTextContent(/^Thursday, 7 Jan/);
});

test('filters by outcome', async () => {
  await renderHistory([
    createOffer(),
    createOffer({ pickup: '7th Circle', outcome: 'rejected', reason: 'paused' }),
  ]);

  await pressControl('radio', 'Rejected');

  expect(screen.getByTestId('offer-row')).toHaveTextContent(/7th Circle/);
});

test('says when no offer matches the filter', async () => {
  await renderHistory([createOffer()]);

  await pressControl('radio', 'Failed');

  expect(screen.getByText('No failed offers')).toBeOnTheScreen();
});

test('clears a filter that matches nothing', async () => {
  await renderHistory([createOffer()]);
  await pressControl('radio', 'Failed');

  await pressControl('button', 'Show all offers');

  expect(screen.getByText('Abdali Boulevard')).toBeOnTheScreen();
});

test('marks missing fields as not shown', async () => {
  await renderHistory([
    createOffer({ fare: null, pickupMin: null, distanceKm: null, pickup: '', destination: '' }),
  ]);

  expect(screen.getAllByText('Not shown')).toHaveLength(4);
});

test('shows a pending tap as confirming rather than failed', async () => {
  const app = await renderHistory([]);

  await actAndFlush(() => showScreen(app, createOfferScreen(), 1000));

  expect(screen.getByText('Confirming')).toBeOnTheScreen();
  expect(screen.queryByText('Accept not confirmed')).toBeNull();
});

test('reads an unreadable page again on Retry', async () => {
  const { services } = await renderHistory(
    [createOffer()],
    storage => (storage.shouldFailRead = key => key.includes('history')),
  );
  services.storage.shouldFailRead = () => false;

  await pressControl('button', 'Retry');

  expect(screen.getByText('Abdali Boulevard')).toBeOnTheScreen();
});

test('reports a history that cannot be opened', async () => {
  await renderHistory([createOffer()], storage =>
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Simulated failure')),
  );

  expect(screen.getByText('Could not open your history')).toBeOnTheScreen();
});

test('mounts only the first rows of 27,000 offers', async () => {
  await renderHistory(generateOffers({ offerCount: 27_000, dayCount: 90, endTime: START_TIME }));

  expect(screen.getAllByTestId('offer-row').length).toBeLessThan(30);
});
