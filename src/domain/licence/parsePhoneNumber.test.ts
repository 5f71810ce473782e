import fc from 'fast-check';
import { generateTypedVariants } from '../../../test/helpers/generateTypedVariants';
import { parsePhoneNumber } from './parsePhoneNumber';

test.each([
  ['0790000001', '+962790000001'],
  ['780000001', '+962780000001'],
  ['+962 77 000 0001', '+962770000001'],
  ['00962790000001', '+962790000001'],
  ['962790000001', '+962790000001'],
  ['+962 079-000-0001', '+962790000001'],
  ['+962 (0) 79.000.0001', '+962790000001'],
  ['962790000001+', '+962790000001'],
  ['٠٧٩٠٠٠٠٠٠١', '+962790000001'],
  ['0500000001', '+966500000001'],
  ['500000001', '+966500000001'],
  ['00966 050 000 0001', '+966500000001'],
  ['966500000001', '+966500000001'],
])('reads %s as %s', (text, value) => {
  expect(parsePhoneNumber(text)).toEqual({ value });
});

test.each([
  ['', 'empty'],
  [' \u200F ', 'empty'],
  ['079000000a', 'invalid_characters'],
  ['079+0000001', 'invalid_characters'],
  ['+971500000001', 'unsupported_country'],
  ['00201000000001', 'unsupported_country'],
  ['065000000', 'not_mobile'],
  ['0760000001', 'not_mobile'],
  ['+962500000001', 'not_mobile'],
  ['+966790000001', 'not_mobile'],
  ['07', 'too_short'],
  ['079000001', 'too_short'],
  ['07900000011', 'too_long'],
])('rejects "%s" as %s', (text, error) => {
  expect(parsePhoneNumber(text)).toEqual({ error });
});

test.each([
  ['962', /^7[789]\d{7}$/],
  ['966', /^5\d{8}$/],
])('any typed variant of a +%s number equals its clean form', (callingCode, pattern) => {
  const prefixes = ['', callingCode, `+${callingCode}`, `00${callingCode}`];
  const cases = fc
    .tuple(fc.constantFrom(...prefixes), fc.constantFrom('', '0'), fc.stringMatching(pattern))
    .chain(([prefix, trunkPrefix, nationalNumber]) =>
      fc.record({
        text: generateTypedVariants(prefix + trunkPrefix + nationalNumber),
        value: fc.constant(`+${callingCode}${nationalNumber}`),
      }),
    );

  fc.assert(
    fc.property(cases, ({ text, value }) => expect(parsePhoneNumber(text)).toEqual({ value })),
    { seed: 1, numRuns: 500 },
  );
});
