import fc from 'fast-check';
import { generateTypedVariants } from '../../../test/helpers/generateTypedVariants';
import { formatKey, parseKey } from './licenceKey';

test.each([
  ['', ''],
  ['w7mq', 'W7MQ'],
  ['W7MQ-', 'W7MQ'],
  ['w7mq4', 'W7MQ-4'],
  ['W7Q-4KXM-9H', 'W7Q4-KXM9-H'],
  ['oil0', '0110'],
])('formats "%s" as "%s"', (text, expected) => {
  expect(formatKey(text)).toBe(expected);
});

test.each([
  'w7mq4kxm9hdw2rnm',
  'Your key: W7MQ-4KXM-9HDW-2RNM. It lasts 30 days.',
  'مفتاحك: \u200EW7MQ-4KXM-9HDW-2RNM',
  '*W7MQ-4KXM-9HDW-2RNM*',
])('finds the key in "%s"', text => {
  expect(parseKey(text)).toEqual({ value: 'W7MQ-4KXM-9HDW-2RNM' });
});

test.each([
  [' - ', 'empty'],
  ['W7MQ-4KXM-9HDW-2RNU', 'invalid_characters'],
  ['W7MQ-4KXM-9HDW-2RNم', 'invalid_characters'],
  ['W7MQ-4KXM-9HDW-2RN', 'too_short'],
  ['W7MQ-4KXM-9HDW-2RNMM', 'too_long'],
  ['W7MQ-4KXM-9HDW-2RNM-4KXM', 'too_long'],
])('rejects "%s" as %s', (text, error) => {
  expect(parseKey(text)).toEqual({ error });
});

test('any typed variant of a key equals its clean form', () => {
  const group = fc.stringMatching(/^[0-9A-HJKMNP-TV-Z]{4}$/);
  const cases = fc.tuple(group, group, group, group).chain(groups =>
    fc.record({
      text: generateTypedVariants(groups.join('')),
      value: fc.constant(groups.join('-')),
    }),
  );

  fc.assert(
    fc.property(cases, ({ text, value }) => expect(parseKey(text)).toEqual({ value })),
    { seed: 1, numRuns: 500 },
  );
});
