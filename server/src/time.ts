export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  getCurrentTime: () => Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };

/** Adds periods of exactly 24 hours, whatever the time zone. */
export function addDays(time: Date, dayCount: number): Date {
  return new Date(time.getTime() + dayCount * DAY_MS);
}
