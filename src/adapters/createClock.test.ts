import { DeviceEventEmitter } from 'react-native';
import { createClock } from './createClock';

function setUpClock() {
  const nativeModule = {
    getElapsedTime: () => 5000,
    scheduleTimeout: jest.fn(),
    cancelTimeout: jest.fn(),
  };
  return { nativeModule, clock: createClock(nativeModule) };
}

// JavaScript timers stay frozen, as they are in the background.
beforeEach(() => jest.useFakeTimers({ now: 1_800_000_000_000 }));
afterEach(() => DeviceEventEmitter.removeAllListeners());

test('reads the wall time and the time since boot', () => {
  const { clock } = setUpClock();

  expect(clock.readTime()).toEqual({ wallTime: 1_800_000_000_000, elapsedTime: 5000 });
});

test('runs only the callback whose timeout fired', () => {
  const { clock } = setUpClock();
  const calls: string[] = [];
  clock.scheduleTimeout(() => calls.push('first'), 3000);
  clock.scheduleTimeout(() => calls.push('second'), 500);

  DeviceEventEmitter.emit('LaqtaTimeout', 2);

  expect(calls).toEqual(['second']);
});

test('rounds a fractional delay up', () => {
  const { nativeModule, clock } = setUpClock();

  clock.scheduleTimeout(jest.fn(), 499.2);

  expect(nativeModule.scheduleTimeout).toHaveBeenCalledWith(1, 500);
});

test('cancels the native timeout', () => {
  const { nativeModule, clock } = setUpClock();
  const cancelTimeout = clock.scheduleTimeout(jest.fn(), 500);

  cancelTimeout();

  expect(nativeModule.cancelTimeout).toHaveBeenCalledWith(1);
});

test('ignores an event that was already queued when its timeout was cancelled', () => {
  const { clock } = setUpClock();
  const callback = jest.fn();
  const cancelTimeout = clock.scheduleTimeout(callback, 500);
  cancelTimeout();

  DeviceEventEmitter.emit('LaqtaTimeout', 1);

  expect(callback).not.toHaveBeenCalled();
});
