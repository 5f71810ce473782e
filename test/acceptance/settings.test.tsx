import { screen } from '@testing-library/react-native';
import { createOffer } from '../helpers/createOffer';
import { pressControl } from '../helpers/renderApp';
import { openSettings } from '../helpers/setupActions';

async function clearRecordedHistory() {
  await openSettings({ offers: [createOffer({ fare: 2 }), createOffer({ fare: 3 })] });
  await pressControl('button', 'Clear history');
  await pressControl('button', 'Clear');
  await pressControl('button', 'Back');
}

test('check 9: shows the empty History after clearing', async () => {
  await clearRecordedHistory();

  await pressControl('tab', 'History');

  expect(screen.getByText('No offers recorded yet.')).toBeOnTheScreen();
});

test('check 9: shows zeros in Statistics after clearing', async () => {
  await clearRecordedHistory();

  await pressControl('tab', 'Statistics');

  expect(screen.getByLabelText('Offers: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accepted: 0')).toBeOnTheScreen();
  expect(screen.getByText('0.000')).toBeOnTheScreen();
});
