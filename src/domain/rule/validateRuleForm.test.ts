import fc from 'fast-check';
import {
  parseFareInput,
  parsePickupLimitInput,
  validateRuleForm,
  type RuleForm,
} from './validateRuleForm';

describe('parseFareInput', () => {
  test.each([
    ['2', 2],
    ['2.', 2],
    ['.5', 0.5],
    ['2,5', 2.5],
    ['0,750', 0.75],
    ['٢٫٧٥٠', 2.75],
    ['٢،٥', 2.5],
    [' 500 ', 500],
  ])('reads %j as %d dinars', (input, expected) => {
    expect(parseFareInput(input, 'JOD')).toEqual({ value: expected, error: null });
  });

  test.each([
    ['', 'JOD', 'required'],
    ['two', 'JOD', 'not_a_number'],
    ['1e2', 'JOD', 'not_a_number'],
    ['1.2.3', 'JOD', 'not_a_number'],
    ['1,500', 'SAR', 'ambiguous_comma'],
    ['0.000', 'JOD', 'not_positive'],
    ['-2', 'JOD', 'not_positive'],
    ['2.0001', 'JOD', 'too_many_decimals'],
    ['2.001', 'SAR', 'too_many_decimals'],
    ['500.001', 'JOD', 'above_limit'],
    ['2000.01', 'SAR', 'above_limit'],
  ] as const)('rejects %j in %s as %s', (input, currency, expected) => {
    expect(parseFareInput(input, currency)).toEqual({ value: null, error: expected });
  });

  test('reads Arabic digits, spaces and direction marks like the clean form', () => {
    const padding = fc.constantFrom('', ' ', '\u00A0', '\u200E', '\u200F');

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 500_000 }), padding, (minorUnits, separator) => {
        const fare = minorUnits / 1000;
        const input = String(fare).replace(
          /\d/g,
          digit => separator + '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)),
        );

        expect(parseFareInput(input, 'JOD').value).toBe(fare);
      }),
      { seed: 20270109 },
    );
  });
});

describe('parsePickupLimitInput', () => {
  test.each([
    ['1', 1],
    ['٦٠', 60],
    [' ', null],
  ])('reads %j as %p', (input, expected) => {
    expect(parsePickupLimitInput(input)).toEqual({ value: expected, error: null });
  });

  test.each([
    ['2.5', 'not_an_integer'],
    ['0', 'out_of_range'],
    ['61', 'out_of_range'],
  ])('rejects %j as %s', (input, expected) => {
    expect(parsePickupLimitInput(input).error).toBe(expected);
  });
});

describe('validateRuleForm', () => {
  const form: RuleForm = { fareMode: 'range', minFare: '5', maxFare: '5', maxPickupMin: '' };

  test('accepts equal bounds', () => {
    expect(validateRuleForm(form, 'JOD').rule).toEqual({
      fareMode: 'range',
      minFare: 5,
      maxFare: 5,
      maxPickupMin: null,
    });
  });

  test('rejects a maximum below the minimum', () => {
    expect(validateRuleForm({ ...form, minFare: '10' }, 'JOD')).toEqual({
      rule: null,
      errors: { minFare: null, maxFare: 'below_min_fare', maxPickupMin: null },
    });
  });

  test('ignores a field that the mode does not use', () => {
    const { rule } = validateRuleForm({ ...form, fareMode: 'min', maxFare: 'x' }, 'JOD');

    expect(rule).toMatchObject({ fareMode: 'min', minFare: 5, maxFare: null });
  });
});
