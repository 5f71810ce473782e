import { formatDateTime, formatDay } from './dateFormat';

const CURRENT_TIME = Date.parse('2027-02-01T00:10:00+03:00');

test.each([
  ['en', '1 Feb 2027, 18:42'],
  ['ar', '1 فبراير 2027، 18:42'],
] as const)('formats a local Gregorian time with Latin digits in %s', (language, expected) => {
  expect(formatDateTime(language, '2027-02-01T15:42:00.000Z')).toBe(expected);
});

test.each([
  ['en', '2027-02-01T00:00:00+03:00', 'Today'],
  ['en', '2027-01-31T23:59:00+03:00', 'Yesterday'],
  ['en', '2027-01-30T23:59:00+03:00', 'Saturday, 30 Jan'],
  ['ar', '2027-01-30T23:59:00+03:00', 'السبت، 30 يناير'],
] as const)('in %s names the day of %s', (language, time, expected) => {
  expect(formatDay(language, time, CURRENT_TIME)).toBe(expected);
});
