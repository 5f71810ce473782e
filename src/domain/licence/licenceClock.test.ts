import { advanceLicenceClock, createLicenceClock, getLicenceTime } from './licenceClock';

/** The server said 10,000 when the phone showed 7,000, at 500 after boot. */
const CLOCK = createLicenceClock(10_000, { wallTime: 7000, elapsedTime: 500 });

test.each([
  ['follows the server rather than the phone', { wallTime: 7100, elapsedTime: 600 }, 10_100],
  ['keeps advancing after the date is set back', { wallTime: 2000, elapsedTime: 600 }, 10_100],
  ['counts the time for which the phone was off', { wallTime: 9000, elapsedTime: 50 }, 12_000],
  [
    'counts from boot if the date is set back at a reboot',
    { wallTime: 0, elapsedTime: 50 },
    10_050,
  ],
])('%s', (_description, reading, expectedTime) => {
  expect(getLicenceTime(CLOCK, reading)).toBe(expectedTime);
});

test('counts the time for which the phone was off while its date stays set back', () => {
  const clock = advanceLicenceClock(CLOCK, { wallTime: 2000, elapsedTime: 600 });

  expect(getLicenceTime(clock, { wallTime: 3000, elapsedTime: 50 })).toBe(11_100);
});

test('does not jump when a date that was set back is corrected', () => {
  const clock = advanceLicenceClock(CLOCK, { wallTime: 2000, elapsedTime: 600 });

  expect(getLicenceTime(clock, { wallTime: 7200, elapsedTime: 700 })).toBe(10_200);
});
