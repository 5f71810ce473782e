import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { actAndFlush, pressControl } from '../../../test/helpers/renderApp';
import { openDisclosure, openSettings } from '../../../test/helpers/setupActions';

test('opens no system screen before an answer', async () => {
  const { services } = await openDisclosure();

  expect(services.permissions.openedScreens).toEqual([]);
});

test('reads no app before an answer', async () => {
  const { services } = await openDisclosure();

  expect(services.accessibility.allowedSources).toEqual([]);
});

test('explains what is read and tapped before the privacy facts', async () => {
  await openDisclosure();

  expect(screen.getAllByRole('heading').map(heading => heading.children)).toEqual([
    ['What Laqta reads and taps'],
    ['Stays on your phone'],
    ['All that is ever sent'],
  ]);
});

test.each([
  /device identifier, the app version/,
  /licence key/,
  /IP address/,
  /phone number/,
  /purchase confirmation/,
  /support ID/,
  /error report/,
])('names %s among the data that is sent', async dataName => {
  await openDisclosure();

  expect(screen.getByText(dataName)).toBeOnTheScreen();
});

test('opens the accessibility settings after "I agree"', async () => {
  const { services } = await openDisclosure();

  await pressControl('button', 'I agree');

  expect(services.permissions.openedScreens).toEqual(['accessibility']);
});

test('opens no system screen after "I agree" if the service already runs', async () => {
  const { services } = await openDisclosure();
  await actAndFlush(() => services.accessibility.setState('running'));

  await pressControl('button', 'I agree');

  expect(services.permissions.openedScreens).toEqual([]);
});

test('allows reading the driver apps after "I agree"', async () => {
  const { services } = await openDisclosure();
  await actAndFlush(() => services.accessibility.setState('running'));

  await pressControl('button', 'I agree');

  expect(services.accessibility.allowedSources).toEqual(['A', 'B']);
});

test('leads to Setup without consent after "Not now"', async () => {
  const { store, services } = await openDisclosure();

  await pressControl('button', 'Not now');

  expect(screen.getByText('Set up your phone')).toBeOnTheScreen();
  expect(store.getState().settings.disclosureAccepted).toBe(false);
  expect(services.permissions.openedScreens).toEqual([]);
});

test('does not take Back as consent', async () => {
  const { store } = await openDisclosure();

  await actAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByText('Where do you drive?')).toBeOnTheScreen();
  expect(store.getState().settings.disclosureAccepted).toBe(false);
});

test('can be read again from Settings, without the consent buttons', async () => {
  await openSettings();

  await pressControl('button', 'What Laqta reads and taps');

  expect(screen.getByText('Reads driver apps only')).toBeOnTheScreen();
  expect(screen.queryByText('I agree')).toBeNull();
});
