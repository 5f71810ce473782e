import { fireEvent, screen } from '@testing-library/react-native';
import { createOffer } from '../helpers/createOffer';
import { actAndFlush, pressControl, renderDriverApp } from '../helpers/renderApp';

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
}

test('check 4: hides the App B switch in Saudi Arabia', async () => {
  await renderDriverApp({ country: 'SA' });

  expect(screen.getByRole('switch', { name: 'Driver App A' })).toBeChecked();
  expect(screen.queryByRole('switch', { name: 'Driver App B' })).toBeNull();
});

test('check 5: rejects an invalid range', async () => {
  const { store, services } = await renderDriverApp({
    rule: { fareMode: 'range', minFare: 3, maxFare: 8 },
  });
  await pressControl('tab', 'Rules');

  enterText('From', '10');
  enterText('To', '5');
  await actAndFlush(() => services.clock.advanceTime(5000));

  expect(screen.getByRole('alert')).toHaveTextContent('“To” cannot be less than “From”.');
  expect(store.getState().rule).toMatchObject({ fareMode: 'range', minFare: 3, maxFare: 8 });
});

test("check 8: shows today's statistics", async () => {
  await renderDriverApp({
    offers: [
      createOffer({ fare: 2 }),
      createOffer({ fare: 3 }),
      createOffer({ fare: 4 }),
      createOffer({ fare: 1, outcome: 'rejected', reason: 'fare_below_min' }),
    ],
  });

  await pressControl('tab', 'Statistics');

  expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  expect(screen.getByLabelText('Offers: 4')).toHaveTextContent('4Offers');
  expect(screen.getByLabelText('Accepted: 3')).toHaveTextContent('3Accepted');
  expect(screen.getByText('9.000')).toBeOnTheScreen();
  expect(screen.getByText('3.000')).toBeOnTheScreen();
  expect(screen.getByText('75.0%')).toBeOnTheScreen();
});
