import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';
import { createNotificationService } from './createNotificationService';

const PAUSE = { actionId: 1, action: 'pause' };

function setUpService() {
  const nativeModule = {
    setLabels: jest.fn(),
    showStatus: jest.fn(),
    showRide: jest.fn(),
    cancelRides: jest.fn(),
    showAlert: jest.fn(),
    cancelAlert: jest.fn(),
    getPendingActions: jest.fn().mockReturnValue([PAUSE]),
    completeAction: jest.fn(),
    takeOpenedTarget: jest.fn().mockReturnValue(null),
  };
  const service = createNotificationService(nativeModule, { warn: jest.fn() });
  return { nativeModule, service, listener: jest.fn().mockResolvedValue(undefined) };
}

afterEach(() => DeviceEventEmitter.removeAllListeners());

describe('onAction', () => {
  test('delivers a stored action during the subscription call', () => {
    const { service, listener } = setUpService();

    service.onAction(listener);

    expect(listener.mock.calls).toEqual([['pause']]);
  });

  test('delivers a new action without repeating one that is still pending', () => {
    const { nativeModule, service, listener } = setUpService();
    service.onAction(listener);
    nativeModule.getPendingActions.mockReturnValue([PAUSE, { actionId: 2, action: 'capture' }]);

    DeviceEventEmitter.emit('LaqtaNotificationAction');

    expect(listener.mock.calls).toEqual([['pause'], ['capture']]);
  });

  test('completes an action when the listener resolves', async () => {
    const { nativeModule, service, listener } = setUpService();

    service.onAction(listener);
    await flushPromises();

    expect(nativeModule.completeAction.mock.calls).toEqual([[1]]);
  });

  test.each([
    ['is unsettled', () => new Promise<void>(jest.fn())],
    ['rejects', () => Promise.reject(new Error('Write failed'))],
  ])("keeps an action stored if the listener's promise %s", async (_state, listener) => {
    const { nativeModule, service } = setUpService();

    service.onAction(listener);
    await flushPromises();

    expect(nativeModule.completeAction).not.toHaveBeenCalled();
  });
});

describe('onOpen', () => {
  test('delivers the target that launched the UI', () => {
    const { nativeModule, service, listener } = setUpService();
    nativeModule.takeOpenedTarget.mockReturnValueOnce({ screen: 'offer', offerId: 'offer-1' });

    service.onOpen(listener);

    expect(listener.mock.calls).toEqual([[{ screen: 'offer', offerId: 'offer-1' }]]);
  });

  test('delivers a target that is opened after the subscription', () => {
    const { nativeModule, service, listener } = setUpService();
    service.onOpen(listener);
    nativeModule.takeOpenedTarget.mockReturnValueOnce({ screen: 'access', offerId: null });

    DeviceEventEmitter.emit('LaqtaNotificationOpen');

    expect(listener.mock.calls).toEqual([[{ screen: 'access' }]]);
  });

  test.each([{ screen: 'unknown' }, { screen: 'offer', offerId: null }])(
    'ignores the invalid target %j',
    target => {
      const { nativeModule, service, listener } = setUpService();
      nativeModule.takeOpenedTarget.mockReturnValueOnce(target);

      service.onOpen(listener);

      expect(listener).not.toHaveBeenCalled();
    },
  );
});
