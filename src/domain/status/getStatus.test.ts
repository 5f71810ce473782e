import { DEFAULT_SETTINGS } from '../../redux/settingsSlice';
import { getStatus } from './getStatus';

test.each([
  ['service_off', 'off', false, null, false, false, true],
  ['service_not_responding', 'disconnected', false, null, false, false, true],
  ['paused', 'running', false, null, false, false, true],
  ['fare_not_set', 'running', true, null, false, false, true],
  ['no_access', 'running', true, 2, false, false, true],
  ['apps_off', 'running', true, 2, true, false, true],
  ['app_unreadable', 'running', true, 2, true, true, true],
  ['running', 'running', true, 2, true, true, false],
] as const)(
  'reports %s before every later status',
  (expected, serviceState, running, minFare, hasAccess, appAEnabled, hasUnreadableSource) => {
    const status = getStatus({
      serviceState,
      settings: { ...DEFAULT_SETTINGS, disclosureAccepted: true, running, appAEnabled },
      rule: { fareMode: 'min', minFare, maxFare: null, maxPickupMin: null },
      hasAccess,
      installedSources: ['A'],
      hasUnreadableSource,
    });

    expect(status).toBe(expected);
  },
);

test.each([
  ['apps_not_installed', []],
  ['apps_off', ['B']],
] as const)(
  'reports %s when only App A is on and %j is installed',
  (expected, installedSources) => {
    const status = getStatus({
      serviceState: 'running',
      settings: { ...DEFAULT_SETTINGS, disclosureAccepted: true },
      rule: { fareMode: 'any', minFare: null, maxFare: null, maxPickupMin: null },
      hasAccess: true,
      installedSources: [...installedSources],
      hasUnreadableSource: false,
    });

    expect(status).toBe(expected);
  },
);
