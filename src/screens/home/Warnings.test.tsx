import { screen } from '@testing-library/react-native';
import { actAndFlush, pressControl, renderDriverApp } from '../../../test/helpers/renderApp';
import { HOUR_MS } from '../../domain/time';

test.each([
  ['areNotificationsEnabled', /Notifications are off/],
  ['isBatteryExempt', /Battery saving can stop Laqta/],
] as const)('leads to Setup when %s is false', async (permission, warning) => {
  const { services } = await renderDriverApp();
  services.permissions[permission] = false;
  await actAndFlush(() => services.device.enterForeground());

  await pressControl('button', warning);

  expect(screen.getByText('Set up your phone')).toBeOnTheScreen();
});

test.each([
  [5, 'Your access ends soon'],
  [-5, 'Your access needs renewing'],
])('warns when the licence has %i hours left', async (hourCount, expectedTitle) => {
  await renderDriverApp({ licence: { remainingMs: hourCount * HOUR_MS } });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with appBEnabled=%p, shows %i warnings that App B is missing',
  async (appBEnabled, expected) => {
    const { services } = await renderDriverApp({ settings: { appBEnabled } });
    services.accessibility.installedApps = [{ source: 'A', label: '' }];

    await actAndFlush(() => services.device.enterForeground());

    expect(screen.queryAllByText('Driver App B is not installed')).toHaveLength(expected);
  },
);

test('removes the storage warning when its retry succeeds', async () => {
  const { services } = await renderDriverApp();
  services.storage.shouldFailWrite = () => true;
  await pressControl('button', 'Pause');
  services.storage.shouldFailWrite = () => false;

  await pressControl('button', /Could not save to this phone/);

  expect(screen.queryByText('Could not save to this phone')).toBeNull();
});

test.each([
  ['expired', 'Your access has ended'],
  ['revoked', 'Your access was stopped'],
] as const)('warns of licence state=%s while paused', async (state, expectedTitle) => {
  await renderDriverApp({ licence: { state }, settings: { running: false } });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('does not repeat an expiry that the status banner reports', async () => {
  await renderDriverApp({ licence: { state: 'expired' } });

  expect(screen.queryByText('Your access has ended')).toBeNull();
});
