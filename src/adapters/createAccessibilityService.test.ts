import { DeviceEventEmitter } from 'react-native';
import { createAccessibilityService } from './createAccessibilityService';

const SNAPSHOT_EVENT = { snapshotId: 1, json: '{"source":"A","windows":[]}' };

function setUpService() {
  const nativeModule = {
    getState: jest.fn(),
    setAllowedSources: jest.fn(),
    setSubscribed: jest.fn(),
    requestSnapshot: jest.fn(),
    setPolling: jest.fn(),
    tap: jest.fn(),
    getInstalledDriverApps: jest.fn(),
  };
  return { nativeModule, service: createAccessibilityService(nativeModule) };
}

afterEach(() => DeviceEventEmitter.removeAllListeners());

test('listens before it asks for the current screen', () => {
  const { nativeModule, service } = setUpService();
  nativeModule.setSubscribed.mockImplementation(() =>
    DeviceEventEmitter.emit('LaqtaSnapshot', SNAPSHOT_EVENT),
  );
  const listener = jest.fn();

  service.onSnapshot(listener);

  expect(listener.mock.calls).toEqual([[SNAPSHOT_EVENT]]);
});

test('stops screen reads when the listener unsubscribes', () => {
  const { nativeModule, service } = setUpService();
  const unsubscribe = service.onSnapshot(jest.fn());

  unsubscribe();

  expect(nativeModule.setSubscribed).toHaveBeenLastCalledWith(false);
});

test('passes a tap to the native module synchronously', () => {
  const { nativeModule, service } = setUpService();
  const expectedTexts = [{ nodePath: [0, 0], text: 'JOD 3.20' }];

  void service.tap({ source: 'B', snapshotId: 7, nodePath: [0, 2], expectedTexts });

  expect(nativeModule.tap).toHaveBeenCalledWith('B', 7, [0, 2], expectedTexts);
});
