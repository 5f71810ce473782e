import { fireEvent, screen } from '@testing-library/react-native';
import type { DriverProfile } from '../../../dev/demo/installDriver';
import { createOffer } from '../../../test/helpers/createOffer';
import { actAndFlush, pressControl, renderDriverApp } from '../../../test/helpers/renderApp';
import { setAppState } from '../../../test/helpers/setAppState';
import { changeCountry } from '../../redux/sharedActions';

const FARE_FIELD = 'Lowest fare';
const PICKUP_FIELD = 'Longest pickup in minutes';

async function renderRules(profile?: DriverProfile) {
  const app = await renderDriverApp(profile);
  await pressControl('tab', 'Rules');
  return app;
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test.each([
  [FARE_FIELD, '', 'Enter a fare.'],
  [FARE_FIELD, '2..5', 'Use digits only, such as 2.5.'],
  [FARE_FIELD, '2,500', 'Use a point for decimals, such as 2.5.'],
  [FARE_FIELD, '0', 'The fare must be more than 0.'],
  [FARE_FIELD, '2.5555', 'Use at most 3 digits after the point.'],
  [FARE_FIELD, '501', 'The fare cannot be more than 500 JOD.'],
  [PICKUP_FIELD, '2.5', 'Use whole minutes, such as 5.'],
  [PICKUP_FIELD, '61', 'Choose from 1 to 60 minutes.'],
])('%s refuses "%s"', async (label, text, expectedError) => {
  await renderRules();

  typeText(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test('names the rule that stays in force beside an error', async () => {
  await renderRules();

  typeText(FARE_FIELD, '0');

  expect(screen.getByText('Still in force: From 2 JOD')).toBeOnTheScreen();
});

test('marks a typed value as not saved yet', async () => {
  await renderRules();

  typeText(FARE_FIELD, '3');

  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
});

test.each(['blur', 'submitEditing'])('saves a typed fare on %s', async eventName => {
  const { store } = await renderRules();
  typeText(FARE_FIELD, '3');

  fireEvent(screen.getByLabelText(FARE_FIELD), eventName);

  expect(store.getState().rule.minFare).toBe(3);
});

test.each(['2,5', '٢٫٥'])('reads %s as 2.500', async text => {
  await renderRules();
  typeText(FARE_FIELD, text);

  fireEvent(screen.getByLabelText(FARE_FIELD), 'blur');

  expect(screen.getByLabelText(FARE_FIELD)).toHaveDisplayValue('2.500');
});

test.each([
  ['3', 3, 'Rule saved'],
  ['0', 2, 'Not saved. Your previous rule still applies.'],
])('reports the result of leaving with the fare %s', async (text, expectedFare, expectedToast) => {
  const { store } = await renderRules();
  typeText(FARE_FIELD, text);

  await pressControl('tab', 'Home');

  expect(store.getState().rule.minFare).toBe(expectedFare);
  expect(screen.getByText(expectedToast)).toBeOnTheScreen();
});

test('discards a half-typed fare when the app goes to the background', async () => {
  const { store, services } = await renderRules();
  typeText(FARE_FIELD, '1');

  await setAppState('background');
  fireEvent(screen.getByLabelText(FARE_FIELD), 'blur');
  await actAndFlush(() => services.clock.advanceTime(5000));

  expect(store.getState().rule.minFare).toBe(2);
  expect(screen.getByText('Your last change was not saved')).toBeOnTheScreen();
});

test.each([
  ['radio', 'Any fare', { fareMode: 'any' }],
  ['radio', 'Up to 8 min', { maxPickupMin: 8 }],
  ['radio', 'No limit', { maxPickupMin: null }],
  ['button', 'One minute more', { maxPickupMin: 6 }],
  ['button', 'One minute less', { maxPickupMin: 4 }],
])('saves the %s "%s" at once', async (role, name, expected) => {
  const { store } = await renderRules();

  await pressControl(role, name);

  expect(store.getState().rule).toMatchObject(expected);
});

test.each([
  [1, 'One minute less'],
  [60, 'One minute more'],
])('at a pickup limit of %i disables "%s"', async (maxPickupMin, name) => {
  await renderRules({ rule: { maxPickupMin } });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('does not save a mode that lacks a fare', async () => {
  const { store } = await renderRules();

  await pressControl('radio', 'Range');

  expect(store.getState().rule.fareMode).toBe('min');
});

test('prompts for the first fare without an error', async () => {
  await renderRules({ rule: { minFare: null } });

  expect(screen.getByText('Fare not set')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('does not say Saved when storage refuses the rule', async () => {
  const { services } = await renderRules();
  services.storage.shouldFailWrite = () => true;

  await pressControl('radio', 'Any fare');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('empties the fare when the country changes', async () => {
  const { store } = await renderRules();

  await actAndFlush(() => store.dispatch(changeCountry('SA')));

  expect(screen.getByLabelText(FARE_FIELD)).toHaveDisplayValue('');
});

test("counts the last 7 days' offers that the rule would match", async () => {
  await renderRules({ offers: [1, 3, 4].map(fare => createOffer({ fare })) });

  expect(screen.getByText('2 of 3 offers would match')).toBeOnTheScreen();
  expect(screen.getByText('Last 7 days · average fare 3.500 JOD')).toBeOnTheScreen();
});
