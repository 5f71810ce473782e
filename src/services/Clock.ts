import type { ClockReading } from '../domain/time';

export type CancelTimeout = () => void;

export interface Clock {
  readTime(): ClockReading;
  /**
   * Unlike `setTimeout`, this fires while the app is in the background. The delay does not advance
   * in deep sleep, so a long deadline must also be compared with `readTime`.
   */
  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout;
}
