import type { ServiceState } from '../../../src/domain/status/Status';
import type { DriverProfile } from '../../demo/installDriver';
import type { FakeServices } from '../../services/createFakeServices';
import type { ScreenState } from '../ScreenState';
import { pressInSettings } from './settings';

const driver: DriverProfile = { licence: null, settings: { onboardingCompleted: false } };

function revokePermissions(services: FakeServices, serviceState: ServiceState): void {
  services.accessibility.state = serviceState;
  services.permissions.areNotificationsEnabled = false;
  services.permissions.isBatteryExempt = false;
}

function createDoneState(name: string, manufacturer: string): ScreenState {
  return {
    name,
    driver,
    // With every step done at launch, the app would open on Access.
    arrange: ({ services }) => {
      services.accessibility.state = 'off';
      services.device.manufacturer = manufacturer;
    },
    act: ({ services }) => services.accessibility.setState('running'),
  };
}

export const setupStates: ScreenState[] = [
  { driver, arrange: ({ services }) => (services.permissions.isBatteryExempt = false) },
  { name: 'pending', driver, arrange: ({ services }) => revokePermissions(services, 'off') },
  createDoneState('done', 'Google'),
  {
    name: 'skipped',
    driver,
    arrange: ({ services }) => revokePermissions(services, 'running'),
    act: async ({ press, t }) => {
      await press(t('onboarding.setup.steps.notifications.skip'));
      await press(t('onboarding.setup.steps.battery.skip'));
    },
  },
  {
    name: 'restricted',
    driver,
    arrange: ({ services }) => revokePermissions(services, 'off'),
    act: ({ services }) => services.device.enterForeground(),
  },
  {
    name: 'not-responding',
    driver,
    arrange: ({ services }) => services.accessibility.setState('disconnected'),
  },
  {
    name: 'notifications-blocked',
    driver,
    arrange: ({ services }) => {
      revokePermissions(services, 'running');
      services.permissions.notificationPromptResult = 'blocked';
    },
    act: ({ press, t }) => press(t('onboarding.setup.steps.notifications.action')),
  },
  createDoneState('auto-start', 'Xiaomi'),
  {
    name: 'from-settings',
    driver: { settings: { skippedSetupSteps: ['battery'] } },
    arrange: ({ services }) => {
      services.permissions.isBatteryExempt = false;
      services.device.manufacturer = 'samsung';
    },
    act: context => pressInSettings(context, 'settings.setup.title'),
  },
];
