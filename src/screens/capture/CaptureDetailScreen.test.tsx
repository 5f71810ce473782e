import { screen } from '@testing-library/react-native';
import { createGroup } from '../../../dev/screens/nodes';
import {
  createIdleScreen,
  createOfferScreen,
  createUnavailableScreen,
} from '../../../dev/screens/offerScreens';
import { createCapture } from '../../../test/helpers/createCapture';
import { pressControl } from '../../../test/helpers/renderApp';
import { openCaptures } from '../../../test/helpers/setupActions';

async function openDetail(capture = createCapture()) {
  await openCaptures([capture]);
  await pressControl('button', /^Driver App/);
}

test('shows the parsed fields of a readable offer', async () => {
  await openDetail();

  expect(screen.getByText('Laqta can read this offer')).toBeOnTheScreen();
  expect(screen.getByTestId('field-fare')).toHaveTextContent(/3\.450 JOD/);
  expect(screen.getByTestId('field-pickupMin')).toHaveTextContent(/4 min/);
  expect(screen.getByTestId('field-distanceKm')).toHaveTextContent(/1\.6 km/);
  expect(screen.getByTestId('field-pickup')).toHaveTextContent(/Abdali Boulevard/);
  expect(screen.getByTestId('field-destination')).toHaveTextContent(/City Mall/);
  expect(screen.getByTestId('field-acceptControl')).toHaveTextContent(/Found/);
});

test('shows the fare in the currency of the capture', async () => {
  await openDetail(createCapture(createOfferScreen({ currency: 'SAR', fare: 18.5 })));

  expect(screen.getByTestId('field-fare')).toHaveTextContent(/18\.50 SAR/);
});

test('names the field that an unreadable offer lacks', async () => {
  await openDetail(createCapture(createOfferScreen({ fare: null })));

  expect(screen.getByText('Part of this offer is missing')).toBeOnTheScreen();
  expect(screen.getByTestId('field-fare')).toHaveTextContent(/Not found/);
});

test.each([
  ['No offer on this screen', createIdleScreen()],
  ['The offer had gone', createUnavailableScreen()],
])('gives the verdict "%s"', async (expectedVerdict, snapshot) => {
  await openDetail(createCapture(snapshot));

  expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
});

test('marks the accept control in the tree', async () => {
  await openDetail(createCapture(createOfferScreen({ source: 'B' })));

  expect(screen.getAllByTestId('node-row').at(-1)).toHaveTextContent(/^Button.*Accept buttonقبول$/);
});

test('renders only the first rows of a tree with 2,000 nodes', async () => {
  const texts = Array.from({ length: 1999 }, (_, index) => `Row ${index}`);

  await openDetail(createCapture({ source: 'A', windows: [createGroup(...texts)] }));

  expect(screen.getByText('2000 items')).toBeOnTheScreen();
  expect(screen.getAllByTestId('node-row')).toHaveLength(20);
});

test('shows an error when the stored tree is malformed', async () => {
  await openDetail({ ...createCapture(), nodeTreeJson: '{"source":"A","windows":[null]}' });

  expect(screen.getByText('This capture cannot be opened')).toBeOnTheScreen();
});

test('returns to the list after deletion', async () => {
  await openDetail();
  await pressControl('button', /^Delete the capture/);

  await pressControl('button', 'Delete');

  expect(screen.getByText('No captures yet')).toBeOnTheScreen();
});
