import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { DAY_MS } from '../time';

export type Period = 'today' | 'last7Days' | 'last30Days';

/** Today starts at local midnight. The other periods are rolling. */
export function getPeriodStart(period: Period, time: number): number {
  switch (period) {
    case 'today':
      return startOfDay(time).getTime();
    case 'last7Days':
      return time - 7 * DAY_MS;
    case 'last30Days':
      return time - 30 * DAY_MS;
  }
}

/** The next local midnight. A later record dates from a wrong clock and is not counted. */
export function getPeriodEnd(time: number): number {
  return addDays(startOfDay(time), 1).getTime();
}
