import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Milliseconds since boot, including deep sleep. */
  getElapsedTime(): number;
  /** Sends a `LaqtaTimeout` event with `timeoutId` after `delayMs`. */
  scheduleTimeout(timeoutId: number, delayMs: number): void;
  cancelTimeout(timeoutId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LaqtaClock');
