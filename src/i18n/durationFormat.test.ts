import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';
import { formatElapsedTime, formatRemainingTime } from './durationFormat';
import { getTranslator } from './i18n';

test.each([
  ['en', -5000, 'just now'],
  ['en', HOUR_MS - 1, '59 min ago'],
  ['en', HOUR_MS, '1 hour ago'],
  ['en', 2 * DAY_MS, '2 days ago'],
  ['ar', MINUTE_MS, 'قبل دقيقة'],
  ['ar', 2 * MINUTE_MS, 'قبل دقيقتين'],
  ['ar', 3 * HOUR_MS, 'قبل 3 ساعات'],
  ['ar', 11 * DAY_MS, 'قبل 11 يوماً'],
  ['ar', 100 * DAY_MS, 'قبل 100 يوم'],
] as const)('in %s formats %i elapsed ms as %s', (language, elapsedMs, expected) => {
  expect(formatElapsedTime(getTranslator(language), elapsedMs)).toBe(expected);
});

test.each([
  ['en', 1, '1 min left'],
  ['en', DAY_MS - 1, '23 hours left'],
  ['ar', 2 * DAY_MS, 'باقي يومين'],
] as const)('in %s formats %i remaining ms as %s', (language, remainingMs, expected) => {
  expect(formatRemainingTime(getTranslator(language), remainingMs)).toBe(expected);
});
