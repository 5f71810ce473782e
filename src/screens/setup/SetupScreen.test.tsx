import { screen } from '@testing-library/react-native';
import { actAndFlush, pressControl } from '../../../test/helpers/renderApp';
import { openDisclosure, openSettings, openSetup } from '../../../test/helpers/setupActions';
import { createTestServices } from '../../../test/helpers/startTestApp';

function openSetupWithRunningService() {
  const services = createTestServices();
  services.accessibility.state = 'running';
  return openSetup(services);
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

describe('accessibility step', () => {
  test('cannot be skipped', async () => {
    await openSetup();

    expect(getButton('Continue')).toBeDisabled();
    expect(screen.queryByText(/^Skip/)).toBeNull();
  });

  test('shows the disclosure instead of the system settings until the driver agrees', async () => {
    const { services } = await openDisclosure();
    await pressControl('button', 'Not now');

    await pressControl('button', 'Open accessibility settings');

    expect(getButton('I agree')).toBeOnTheScreen();
    expect(services.permissions.openedScreens).toEqual([]);
  });

  test('is done when the service connects', async () => {
    const { services } = await openSetup();

    await actAndFlush(() => services.accessibility.setState('running'));

    expect(getButton(/^Accessibility/)).toHaveTextContent(/Done/);
  });

  test('shows no help before the driver has returned', async () => {
    await openSetup();

    expect(screen.queryByText('Laqta is still switched off')).toBeNull();
  });

  test('explains restricted settings when the driver returns without enabling it', async () => {
    const { services } = await openSetup();

    await actAndFlush(() => services.device.enterForeground());

    expect(screen.getByText('Tap “Allow restricted settings”.')).toBeOnTheScreen();
  });

  test('opens App info from the restricted-settings help', async () => {
    const { services } = await openSetup();
    await actAndFlush(() => services.device.enterForeground());

    await pressControl('button', 'Open App info');

    expect(services.permissions.openedScreens).toEqual(['accessibility', 'appInfo']);
  });

  test('explains how to restart a service that is on but not responding', async () => {
    const { services } = await openSetupWithRunningService();

    await actAndFlush(() => services.accessibility.setState('disconnected'));

    expect(getButton(/^Accessibility/)).toHaveTextContent(/Stopped/);
    expect(screen.getByText(/switch Laqta off, then on again/)).toBeOnTheScreen();
  });

  test('reports a system screen that cannot be opened', async () => {
    const { services } = await openSetup();
    services.permissions.openSystemScreen = () => Promise.reject(new Error('screen_unavailable'));

    await pressControl('button', 'Open accessibility settings');

    expect(screen.getByText(/^Could not open it/)).toBeOnTheScreen();
  });
});

describe('notification step', () => {
  test.each([
    ['granted', /Done/],
    ['denied', /Pending/],
  ] as const)('after a %s prompt shows %s', async (promptResult, expectedStatus) => {
    const { services } = await openSetupWithRunningService();
    services.permissions.notificationPromptResult = promptResult;

    await pressControl('button', 'Allow notifications');

    expect(getButton(/^Notifications/)).toHaveTextContent(expectedStatus);
  });

  test('opens the notification settings once the prompt is blocked', async () => {
    const { services } = await openSetupWithRunningService();
    services.permissions.notificationPromptResult = 'blocked';
    await pressControl('button', 'Allow notifications');

    await pressControl('button', 'Open notification settings');

    expect(services.permissions.openedScreens).toEqual(['notifications']);
  });

  test('can be skipped', async () => {
    await openSetupWithRunningService();

    await pressControl('button', 'Skip notifications for now');

    expect(getButton(/^Notifications/)).toHaveTextContent(/Skipped/);
  });
});

describe('battery step', () => {
  test('opens the battery settings from its card', async () => {
    const { services } = await openSetupWithRunningService();

    await pressControl('button', /^Battery/);

    expect(services.permissions.openedScreens).toEqual(['battery']);
  });

  test('is done when the driver returns with the exemption', async () => {
    const { services } = await openSetup();
    services.permissions.isBatteryExempt = true;

    await actAndFlush(() => services.device.enterForeground());

    expect(getButton(/^Battery/)).toHaveTextContent(/Done/);
  });

  test('blocks Continue while it is pending', async () => {
    await openSetupWithRunningService();

    await pressControl('button', 'Allow notifications');

    expect(getButton('Continue')).toBeDisabled();
  });

  test('is offered again from Settings after it was skipped', async () => {
    await openSettings(
      { settings: { skippedSetupSteps: ['battery'] } },
      ({ permissions }) => (permissions.isBatteryExempt = false),
    );

    await pressControl('button', /^Phone setup/);

    expect(getButton('Open battery settings')).toBeOnTheScreen();
  });
});

test('counts the steps that are done', async () => {
  await openSetupWithRunningService();

  await pressControl('button', 'Allow notifications');

  expect(screen.getByText(/^2 of 3 steps done/)).toBeOnTheScreen();
});

test('continues to Access when every step is done or skipped', async () => {
  await openSetupWithRunningService();
  await pressControl('button', 'Allow notifications');
  await pressControl('button', 'Skip battery for now');

  await pressControl('button', 'Continue');

  expect(screen.getByLabelText('Step 4 of 4')).toBeOnTheScreen();
});

test('has no onboarding controls when opened from Settings', async () => {
  await openSettings();

  await pressControl('button', /^Phone setup/);

  expect(screen.getByText('All 3 steps are done.')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.queryByText('Continue')).toBeNull();
});

test('opens Capture from its optional step', async () => {
  await openSetup();

  await pressControl('button', /^Capture/);

  expect(screen.getByText('No captures yet')).toBeOnTheScreen();
});

test.each([
  ['Xiaomi', 'One more step on Xiaomi'],
  ['HUAWEI', 'One more step on Huawei'],
  ['HONOR', 'One more step on Honor'],
  ['OPPO', 'One more step on Oppo'],
  ['TECNO MOBILE LIMITED', 'One more step on Tecno'],
  ['INFINIX MOBILITY LIMITED', 'One more step on Infinix'],
  ['samsung', 'One more step on Samsung'],
])('gives auto-start advice for manufacturer=%s', async (manufacturer, expectedTitle) => {
  const services = createTestServices();
  services.device.manufacturer = manufacturer;

  await openSetup(services);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('gives no auto-start advice for manufacturer=Google', async () => {
  await openSetup();

  expect(screen.queryByText(/^One more step/)).toBeNull();
});
