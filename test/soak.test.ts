import { runSoak, type SoakResult } from '../benchmarks/soak/runSoak';

jest.useFakeTimers();

let result: SoakResult;

beforeAll(async () => {
  result = await runSoak({ seed: 1, dayCount: 20, offersPerDay: 24 });
}, 300_000);

test('a short soak gives exactly the expected taps, records and statistics', () => {
  expect(result.mismatches).toEqual([]);
});

test('a short soak includes every kind of fault', () => {
  expect(Object.values(result.faultCounts)).not.toContain(0);
});
