import type { Clock } from '../services/Clock';
import type { Spec } from './specs/NativeClock';
import { subscribeToNativeEvent } from './subscribeToNativeEvent';

export function createClock(nativeModule: Spec): Clock {
  const callbacks = new Map<number, () => void>();
  let lastTimeoutId = 0;

  subscribeToNativeEvent('LaqtaTimeout', timeoutId => {
    const callback = callbacks.get(timeoutId);
    callbacks.delete(timeoutId);
    callback?.();
  });

  return {
    readTime: () => ({ wallTime: Date.now(), elapsedTime: nativeModule.getElapsedTime() }),
    scheduleTimeout(callback, delayMs) {
      lastTimeoutId += 1;
      const timeoutId = lastTimeoutId;
      callbacks.set(timeoutId, callback);
      nativeModule.scheduleTimeout(timeoutId, Math.ceil(delayMs));
      return () => {
        if (callbacks.delete(timeoutId)) nativeModule.cancelTimeout(timeoutId);
      };
    },
  };
}
