import { formatAmount } from './offerFormat';

test.each([
  [3.45, 'JOD', '3.450'],
  [1203.45, 'JOD', '1,203.450'],
  [999.5, 'SAR', '999.50'],
  [1234567.5, 'SAR', '1,234,567.50'],
] as const)('formats %d %s as %s', (amount, currency, expected) => {
  expect(formatAmount(amount, currency)).toBe(expected);
});
