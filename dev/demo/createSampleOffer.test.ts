import type { RuleValues } from '../../src/domain/rule/Rule';
import { createSampleOffer } from './createSampleOffer';

const RULE: RuleValues = { fareMode: 'range', minFare: 2, maxFare: 8, maxPickupMin: 5 };

test.each([
  ['matching', { fare: 3.5, pickupMin: 4 }],
  ['cheap', { fare: 1.2, pickupMin: 4 }],
  ['far', { fare: 3.5, pickupMin: 9 }],
  ['unreadable', { fare: null, pickupMin: 4 }],
] as const)('a %s offer is derived from the rule', (kind, expected) => {
  expect(createSampleOffer(kind, RULE, 'JO')).toEqual(expected);
});

test('a matching offer stays inside narrow limits', () => {
  const rule = { ...RULE, maxFare: 2.2, maxPickupMin: 1 };

  expect(createSampleOffer('matching', rule, 'JO')).toEqual({ fare: 2.1, pickupMin: 1 });
});

test('with any fare, a matching offer has a fare that is typical of the country', () => {
  expect(createSampleOffer('matching', { ...RULE, fareMode: 'any' }, 'SA')?.fare).toBe(21.5);
});

test('with any fare, no offer is cheap', () => {
  expect(createSampleOffer('cheap', { ...RULE, fareMode: 'any' }, 'JO')).toBeNull();
});

test('without a pickup limit, no offer is far', () => {
  expect(createSampleOffer('far', { ...RULE, maxPickupMin: null }, 'JO')).toBeNull();
});
