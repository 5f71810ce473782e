import { DAY_MS } from '../time';

const RETENTION_DAYS = 90;

/**
 * The time before which records are pruned. The last server time bounds it, so that a phone whose
 * clock is far ahead erases nothing.
 */
export function getRetentionCutoff(wallTime: number, lastServerTime: number): number {
  return Math.min(wallTime, lastServerTime + DAY_MS) - RETENTION_DAYS * DAY_MS;
}
