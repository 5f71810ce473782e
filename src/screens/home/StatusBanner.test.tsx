import { screen } from '@testing-library/react-native';
import type { DriverProfile } from '../../../dev/demo/installDriver';
import { createOffer } from '../../../test/helpers/createOffer';
import { actAndFlush, pressControl, renderDriverApp } from '../../../test/helpers/renderApp';

const APPS_OFF = { settings: { appAEnabled: false, appBEnabled: false } };
const APP_B_UNREADABLE = {
  offers: [1, 2, 3].map(() =>
    createOffer({ source: 'B', outcome: 'failed', reason: 'parse_error' }),
  ),
};

test.each<[string, string, DriverProfile]>([
  ['Service off', 'Laqta cannot see your offers', { settings: { disclosureAccepted: false } }],
  ['Paused', 'Laqta is paused', { settings: { running: false } }],
  ['Fare not set', 'Set your fare to start', { rule: { minFare: null } }],
  ['No access', 'You need access', { licence: { state: 'expired' } }],
  ['All apps off', 'No driver app is switched on', APPS_OFF],
  ['Cannot read offers', 'Laqta cannot read Driver App B', APP_B_UNREADABLE],
])('shows the status "%s" in place of Running', async (status, expectedTitle, profile) => {
  await renderDriverApp(profile);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByTestId('power-button')).toHaveAccessibilityValue({ text: status });
  expect(screen.queryByText('Running')).toBeNull();
});

test.each([
  ['off', 'Turn on the service'],
  ['disconnected', 'Open accessibility settings'],
] as const)('opens the system settings when the service is %s', async (serviceState, action) => {
  const { services } = await renderDriverApp();
  await actAndFlush(() => services.accessibility.setState(serviceState));

  await pressControl('button', action);

  expect(services.permissions.openedScreens).toEqual(['accessibility']);
});

test('does not show Running without an installed driver app', async () => {
  const { services } = await renderDriverApp();
  services.accessibility.installedApps = [];

  await actAndFlush(() => services.device.enterForeground());

  expect(screen.getByText('No supported driver app found')).toBeOnTheScreen();
  expect(screen.queryByText('Running')).toBeNull();
});

test('asks for consent before it opens the system settings', async () => {
  const { services } = await renderDriverApp({ settings: { disclosureAccepted: false } });

  await pressControl('button', 'Turn on the service');

  expect(screen.getByRole('button', { name: 'I agree' })).toBeOnTheScreen();
  expect(services.permissions.openedScreens).toEqual([]);
});

test('opens Setup when the system settings cannot be opened', async () => {
  const { services } = await renderDriverApp();
  services.permissions.openSystemScreen = () => Promise.reject(new Error('Simulated failure'));
  await actAndFlush(() => services.accessibility.setState('off'));

  await pressControl('button', 'Turn on the service');

  expect(screen.getByText('Set up your phone')).toBeOnTheScreen();
});

test.each<[string, string, DriverProfile]>([
  ['Resume accepting', 'Running', { settings: { running: false } }],
  ['Switch on Driver App A', 'Running', APPS_OFF],
  ['Set your fare', 'Accept this fare or more', { rule: { minFare: null } }],
  ['Get access', 'I have a key', { licence: null }],
  ['Message support', 'Support ID', APP_B_UNREADABLE],
])('"%s" leads to "%s"', async (action, expectedText, profile) => {
  await renderDriverApp(profile);

  await pressControl('button', action);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
