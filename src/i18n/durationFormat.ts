import type { TFunction } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';

/**
 * `5 min`, `3 hours` or `23 days`: the largest whole unit, rounded down, and at least a minute.
 * The Arabic is in the genitive case, so it cannot stand alone.
 */
export function formatDuration(t: TFunction, durationMs: number): string {
  const countUnits = (unitMs: number): number => Math.max(Math.floor(durationMs / unitMs), 1);
  if (durationMs >= DAY_MS) return t('common.duration.days', { count: countUnits(DAY_MS) });
  if (durationMs >= HOUR_MS) return t('common.duration.hours', { count: countUnits(HOUR_MS) });
  return t('common.duration.minutes', { count: countUnits(MINUTE_MS) });
}

/** `just now` or `2 min ago` */
export function formatElapsedTime(t: TFunction, elapsedMs: number): string {
  return elapsedMs < MINUTE_MS
    ? t('common.duration.justNow')
    : t('common.duration.ago', { duration: formatDuration(t, elapsedMs) });
}

/** `23 days left` */
export function formatRemainingTime(t: TFunction, remainingMs: number): string {
  return t('common.duration.remaining', { duration: formatDuration(t, remainingMs) });
}
