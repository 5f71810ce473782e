import { screen } from '@testing-library/react-native';
import { createOfferScreen } from '../../../dev/screens/offerScreens';
import { createOffer } from '../../../test/helpers/createOffer';
import { showScreen } from '../../../test/helpers/offerActions';
import { actAndFlush, pressControl, renderDriverApp } from '../../../test/helpers/renderApp';
import type { Offer, Reason } from '../../domain/offer/Offer';
import { clearHistory } from '../../redux/historyThunks';

async function renderOfferDetail(overrides?: Partial<Offer>) {
  const offer = createOffer(overrides);
  const app = await renderDriverApp({ offers: [offer] });
  await actAndFlush(() =>
    app.services.notifications.openNotification({ screen: 'offer', offerId: offer.id }),
  );
  return app;
}

test('shows every field of the offer', async () => {
  const expectedTexts = [
    'Accepted',
    '3.450',
    'Abdali Boulevard',
    'City Mall',
    '4 min',
    '1.6 km',
    'Driver App A',
    '9 Jan 2027, 11:00',
    'Tapped in 24 ms',
  ];

  await renderOfferDetail();

  expect(expectedTexts.filter(text => screen.queryByText(text))).toEqual(expectedTexts);
});

test('shows no tap time for an offer that was not tapped', async () => {
  await renderOfferDetail({ outcome: 'rejected', reason: 'paused', tapLatencyMs: null });

  expect(screen.getByText('Rejected')).toBeOnTheScreen();
  expect(screen.queryByText(/Tapped in/)).toBeNull();
});

test('marks missing fields as not shown', async () => {
  await renderOfferDetail({
    fare: null,
    pickupMin: null,
    distanceKm: null,
    pickup: '',
    destination: '',
  });

  expect(screen.getAllByText('Not shown')).toHaveLength(5);
});

test('explains the reason in a sentence', async () => {
  await renderOfferDetail({ outcome: 'rejected', reason: 'no_licence' });

  expect(screen.getByText('Your access was not active when the offer arrived.')).toBeOnTheScreen();
});

test.each<[Reason, string, string]>([
  ['fare_below_min', 'Change your rules', 'Accept this fare or more'],
  ['fare_out_of_range', 'Change your rules', 'Accept this fare or more'],
  ['pickup_too_far', 'Change your rules', 'Longest pickup'],
  ['app_disabled', 'Check your switches', 'Running'],
  ['paused', 'Check your switches', 'Running'],
  ['no_licence', 'See your access', 'I have a key'],
  ['parse_error', 'Capture an offer screen', 'No captures yet'],
  ['tap_failed', 'Message support', 'Support ID'],
])('links %s to its fix', async (reason, action, expectedText) => {
  await renderOfferDetail({ outcome: 'rejected', reason });

  await pressControl('button', action);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows a pending tap as confirming', async () => {
  const app = await renderDriverApp();
  await actAndFlush(() => showScreen(app, createOfferScreen(), 1000));

  await pressControl('button', /Abdali Boulevard/);

  expect(screen.getByText(/waiting for the driver app to confirm/)).toBeOnTheScreen();
});

test('says that a cleared offer is gone', async () => {
  const { store } = await renderOfferDetail();

  await actAndFlush(() => store.dispatch(clearHistory()));

  expect(screen.getByText('This offer is no longer here')).toBeOnTheScreen();
});

test('returns to the previous screen on Back', async () => {
  await renderOfferDetail();

  await pressControl('button', 'Back');

  expect(screen.getByText('Latest offers')).toBeOnTheScreen();
});
