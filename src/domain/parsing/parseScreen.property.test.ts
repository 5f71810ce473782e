import fc from 'fast-check';
import { createButton, createGroup } from '../../../dev/screens/nodes';
import { parseCardFields, parseOfferWindow, parseWindow } from '../../../test/helpers/parseCard';
import type { ScreenNode } from './ScreenSnapshot';
import { QUANTITY_VOCABULARY } from './wording/quantityVocabulary';

fc.configureGlobal({ seed: 20270109, numRuns: 300 });

const quantityText = fc
  .array(
    fc.oneof(
      fc.constantFrom(...QUANTITY_VOCABULARY.keys()),
      fc.stringMatching(/^\d{1,3}([.,]\d{1,3})?$/),
    ),
    { maxLength: 5 },
  )
  .map(words => words.join(' '));

const nonLabelText = fc.oneof(
  quantityText,
  fc.constantFrom('JOD 9.50', '2 min'),
  fc.string({ unit: 'binary' }),
);

function createTreeArbitrary(text: fc.Arbitrary<string>): fc.Arbitrary<ScreenNode> {
  return fc.letrec<{ node: ScreenNode }>(tie => ({
    node: fc.record(
      {
        text,
        contentDescription: text,
        clickable: fc.boolean(),
        enabled: fc.boolean(),
        visible: fc.boolean(),
        children: fc.oneof(
          { maxDepth: 4 },
          fc.constant<ScreenNode[]>([]),
          fc.array(tie('node'), { maxLength: 5 }),
        ),
      },
      { requiredKeys: [] },
    ),
  })).node;
}

const spelling = fc.record({
  digits: fc.constantFrom('0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'),
  decimalSeparator: fc.constantFrom('.', '٫'),
  space: fc.constantFrom('', ' ', '\u00A0', '\u202F'),
  directionMark: fc.constantFrom('', '\u200E', '\u200F', '\u061C'),
  pattern: fc.constantFrom('AMOUNT CURRENCY', 'CURRENCY AMOUNT'),
});

test('classifies any tree without throwing', () => {
  const text = fc.oneof(nonLabelText, fc.constantFrom('Accept', 'رفض', 'From', 'constructor'));

  fc.assert(
    fc.property(fc.array(createTreeArbitrary(text), { maxLength: 8 }), children => {
      expect(['idle', 'offer']).toContain(parseWindow({ children }).kind);
    }),
  );
});

test.each([
  ['JOD', 3, 500_000, ['JOD', 'JD', 'د.أ', 'د.أ.', 'دينار', 'دنانير']],
  ['SAR', 2, 200_000, ['SAR', 'SR', 'ر.س', 'ريال', '\uFDFC', '\u20C1']],
] as const)(
  'reads back every %s amount in every spelling',
  (currency, decimalCount, max, symbols) => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max }),
        fc.constantFrom(...symbols),
        spelling,
        (minorUnits, symbol, style) => {
          const fare = minorUnits / 10 ** decimalCount;
          const amount = fare
            .toFixed(decimalCount)
            .replace('.', style.decimalSeparator)
            .replace(/\d/g, digit => style.digits.charAt(Number(digit)));
          const text = style.pattern
            .replace(' ', style.space)
            .replace('AMOUNT', style.directionMark + amount)
            .replace('CURRENCY', symbol);

          expect(parseCardFields([text, '4 min'], currency).fare).toBe(fare);
        },
      ),
    );
  },
);

test('reads the same fare whatever text surrounds the card', () => {
  const card = createGroup('JOD 3.45', '4 min', 'Taj Mall', createButton('Accept'));
  const tree = createTreeArbitrary(nonLabelText);

  fc.assert(
    fc.property(tree, tree, (before, after) => {
      expect(parseOfferWindow(createGroup(before, card, after)).fields.fare).toBe(3.45);
    }),
  );
});
