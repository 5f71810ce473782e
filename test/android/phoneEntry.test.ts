import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppRegistry, NativeModules } from 'react-native';

const mockStorage = {
  getItem: jest.fn().mockResolvedValue(null),
  getAllKeys: jest.fn().mockResolvedValue([]),
  setItem: jest.fn().mockResolvedValue(undefined),
  removeMany: jest.fn().mockResolvedValue(undefined),
};

jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/files' }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockStorage,
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));
jest.mock('react-native-config', () => ({
  SERVER_URL: 'https://server.test',
  LICENCE_PUBLIC_KEY: 'A'.repeat(43),
  DRIVER_APP_A_PACKAGE: 'com.example.a',
  DRIVER_APP_B_PACKAGE: 'com.example.b',
  SUPPORT_URL: 'https://support.test/chat',
}));

const nativeModules = {
  LaqtaAccessibility: {
    getState: jest.fn().mockResolvedValue('running'),
    getInstalledDriverApps: jest.fn().mockResolvedValue([]),
    setAllowedSources: jest.fn(),
    setSubscribed: jest.fn(),
    setPolling: jest.fn(),
  },
  LaqtaBilling: {
    connect: jest.fn(),
    queryPurchases: jest.fn().mockResolvedValue({ status: 'success', purchases: [] }),
  },
  LaqtaClock: { getElapsedTime: () => 0, scheduleTimeout: jest.fn(), cancelTimeout: jest.fn() },
  LaqtaDevice: { getDeviceId: () => 'device' },
  LaqtaNotifications: {
    setLabels: jest.fn(),
    cancelAlert: jest.fn(),
    getPendingActions: () => [{ actionId: 1, action: 'pause' }],
    completeAction: jest.fn(),
  },
  LaqtaPermissions: {
    getPermissions: jest
      .fn()
      .mockResolvedValue({ areNotificationsEnabled: true, isBatteryExempt: true }),
  },
  LaqtaSpeech: {},
};

// A process that a Pause started: nothing renders, timers are frozen, and there is no network
// transport, because Jest defines no XMLHttpRequest.
beforeAll(async () => {
  jest.useFakeTimers();
  Object.assign(NativeModules, nativeModules);
  jest.requireActual('../../index.js');
  await flushPromises();
});

test('registers the UI for a later Activity', () => {
  expect(AppRegistry.getAppKeys()).toContain('Laqta');
});

test('subscribes to snapshots without a UI', () => {
  expect(nativeModules.LaqtaAccessibility.setSubscribed.mock.calls).toEqual([[true]]);
});

test('stores the Pause that started the process', () => {
  expect(mockStorage.setItem).toHaveBeenCalledWith(
    expect.stringContaining('settings'),
    expect.stringMatching(/"running":"?false/),
  );
});

test('completes the Pause that started the process', () => {
  expect(nativeModules.LaqtaNotifications.completeAction.mock.calls).toEqual([[1]]);
});
