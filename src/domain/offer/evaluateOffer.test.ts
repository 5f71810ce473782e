import { createOffer } from '../../../test/helpers/createOffer';
import { DEFAULT_SETTINGS } from '../../redux/settingsSlice';
import type { RuleValues } from '../rule/Rule';
import { evaluateOffer } from './evaluateOffer';

const RANGE_RULE: RuleValues = { fareMode: 'range', minFare: 2, maxFare: 8, maxPickupMin: 5 };

test.each([
  ['paused', { running: false, appAEnabled: false }, false],
  ['no_licence', { running: true, appAEnabled: false }, false],
  ['app_disabled', { running: true, appAEnabled: false }, true],
  ['fare_out_of_range', { running: true, appAEnabled: true }, true],
])('reports %s before every later check', (expected, overrides, hasAccess) => {
  const context = { settings: { ...DEFAULT_SETTINGS, ...overrides }, rule: RANGE_RULE, hasAccess };

  expect(evaluateOffer('A', createOffer({ fare: 1, pickupMin: 9 }), context)).toBe(expected);
});

test.each<[Partial<RuleValues>, number, number | null, string | null]>([
  [{}, 2, 5, null],
  [{}, 8, 5, null],
  [{}, 1.999, 5, 'fare_out_of_range'],
  [{}, 8.001, 5, 'fare_out_of_range'],
  [{}, 2, 5.01, 'pickup_too_far'],
  [{}, 2, null, 'pickup_too_far'],
  [{ maxPickupMin: null }, 2, null, null],
  [{ fareMode: 'min' }, 9, 5, null],
  [{ fareMode: 'min' }, 1.999, 5, 'fare_below_min'],
  [{ fareMode: 'any' }, 0.5, 5, null],
  [{ fareMode: 'min', minFare: null }, 3, 5, 'paused'],
  [{ maxFare: null }, 3, 5, 'paused'],
])(
  'with rule changes %j, fare %d and pickupMin %p gives %p',
  (overrides, fare, pickupMin, expected) => {
    const context = {
      settings: DEFAULT_SETTINGS,
      rule: { ...RANGE_RULE, ...overrides },
      hasAccess: true,
    };

    expect(evaluateOffer('A', createOffer({ fare, pickupMin }), context)).toBe(expected);
  },
);
