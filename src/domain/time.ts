export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Both of the phone's clocks, read at one instant, in milliseconds. */
export interface ClockReading {
  /** Since the Unix epoch. The driver can change it. */
  wallTime: number;
  /** Since boot, including deep sleep. Monotonic until the next reboot. */
  elapsedTime: number;
}

export function toIsoString(time: number): string {
  return new Date(time).toISOString();
}
