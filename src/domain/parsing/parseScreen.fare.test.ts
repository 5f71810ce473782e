import { createGroup, createIcon, createText } from '../../../dev/screens/nodes';
import { parseCardFields } from '../../../test/helpers/parseCard';

test.each([
  ['JOD 4.35', 4.35],
  ['4.35JD', 4.35],
  ['J.D. 4.35', 4.35],
  ['\u200F٤٫٣٥٠ د.أ.\u200F', 4.35],
  ['4 دنانير', 4],
  ['4.35 دينار أردني', 4.35],
  ['85 قرش', 0.85],
  ['1750 فلس', 1.75],
  ['4 دنانير و35 قرشاً', 4.35],
  ['4,35 JOD', 4.35],
  ['.75 JOD', 0.75],
  ['JOD 4.3456', 4.346],
  ['JOD 500', 500],
  ['Fare: JOD 4.35', 4.35],
  ['Cash - JOD 4.35', 4.35],
  ['الأجرة 4.35 د.أ (نقداً)', 4.35],
  ['JOD 4.35 1.3x', 4.35],
  ['JOD 4.35 + JOD 0.50', 4.35],
  ['JOD 4.35 (JOD 0.34/km)', 4.35],
  ['JOD 4.35 • 1.6 km', 4.35],
  ['JOD 4.35 – 5.10', 4.35],
  ['4.35-5.10 د.أ', 4.35],
  ['JOD 5.10 - JOD 4.35', 4.35],
])('reads %j as %d dinars', (text, expected) => {
  expect(parseCardFields([text, '4 min']).fare).toBe(expected);
});

test.each([
  ['SAR 31.25', 31.25],
  ['31.25 SR', 31.25],
  ['٣١٫٢٥ ر.س.', 31.25],
  ['31.25 ريال سعودي', 31.25],
  ['31.25 \uFDFC', 31.25],
  ['\u20C131.25', 31.25],
  ['SAR 1,250.50', 1250.5],
  ['SAR 31.256', 31.26],
  ['SAR 16.345', 16.35],
  ['SAR 1.005', 1.01],
])('reads %j as %d riyals', (text, expected) => {
  expect(parseCardFields([text, '4 min'], 'SAR').fare).toBe(expected);
});

test.each([
  ['a bare number', '4.35'],
  ['zero', 'JOD 0.00'],
  ['a negative amount', '-4.35 JOD'],
  ['a negative amount after its currency', 'JOD -4.35'],
  ['an amount above the fare limit', 'JOD 500.001'],
  ['an ambiguous comma', 'JOD 4,350'],
  ['an amount with a space in it', '1 250 فلس'],
  ['an amount beside an unpaired number', '4.92 JOD 1.20'],
  ['riyals', 'SAR 4.35'],
  ['dirhams', '4.35 د.إ'],
  ['a leading plus', '+4.35 د.أ'],
  ['a plus after the currency', 'JOD +4.35'],
  ['a trailing plus', '4.35 د.أ +'],
  ['a bonus', 'Bonus JOD 4.35'],
  ['a bonus in parentheses', 'JOD 4.35 (مكافأة)'],
  ['a balance', 'الرصيد 4.35 د.أ'],
  ['a rate per kilometre', 'JOD 4.35 per km'],
  ['a rate per hour', '4.35 د.أ/ساعة'],
  ['an upper bound', 'Up to JOD 4.35'],
  ['a wallet balance', 'Wallet JOD 4.35'],
  ['a surge amount', 'Surge JOD 4.35'],
  ['an amount in an address', 'مطعم 5 دنانير'],
])('does not read a fare from %s', (_name, text) => {
  expect(parseCardFields([text, '4 min']).fare).toBeNull();
});

test('joins an amount and a currency that are the only children of their parent', () => {
  expect(parseCardFields([createGroup('4.35', 'د.أ'), '4 min']).fare).toBe(4.35);
});

test('does not join a currency and a number that have a sibling', () => {
  expect(parseCardFields([createGroup('JOD', '4.92', '★'), '4 min']).fare).toBeNull();
});

test('applies a bonus label to the next text only', () => {
  expect(parseCardFields(['Peak bonus', 'JOD 5.00', 'JOD 1.20', '4 min']).fare).toBe(1.2);
});

test.each(['Gift icon', 'ride_offer_section_upsells'])(
  'applies a bonus label across the description %j',
  description => {
    expect(
      parseCardFields(['مكافأة', createIcon(description), 'JOD 5.00', '4 min']).fare,
    ).toBeNull();
  },
);

test('does not take the plus in a service name for a bonus label', () => {
  expect(parseCardFields(['Comfort+', 'JOD 5.00', '4 min']).fare).toBe(5);
});

test.each([
  ['an estimate', ['1.80', '–', '3.20 د.أ']],
  ['a rate', ['JOD 8', 'per hour']],
])('does not read a fare from %s that spans several nodes', (_name, texts) => {
  expect(parseCardFields([...texts, '4 min']).fare).toBeNull();
});

test('applies a bonus label to a split amount', () => {
  expect(parseCardFields(['+', createGroup('JOD', '5.00'), '4 min']).fare).toBeNull();
});

test('does not choose between two amounts', () => {
  expect(parseCardFields(['JOD 5.00', 'JOD 1.20', '4 min']).fare).toBeNull();
});

test('does not choose the readable one of two amounts', () => {
  expect(parseCardFields(['JOD 5.00', 'JOD 1,200', '4 min']).fare).toBeNull();
});

test('reads an amount that is shown twice', () => {
  expect(parseCardFields(['JOD 5.00', '5 د.أ', '4 min']).fare).toBe(5);
});

test('ignores an invisible amount', () => {
  const invisibleAmount = { ...createText('JOD 9.00'), visible: false };

  expect(parseCardFields([invisibleAmount, 'JOD 1.20', '4 min']).fare).toBe(1.2);
});

test('reads the visible child of an invisible node', () => {
  const invisibleGroup = { ...createGroup('JOD 1.20'), visible: false };

  expect(parseCardFields([invisibleGroup, '4 min']).fare).toBe(1.2);
});
