import { normalizeText } from './normalizeText';

test.each([
  ['converts Arabic-Indic digits', '٠١٢٣٤٥٦٧٨٩', '0123456789'],
  ['converts Extended Arabic-Indic digits', '۰۱۲۳۴۵۶۷۸۹', '0123456789'],
  ['converts the Arabic separators', '١٬٢٥٠٫٥', '1,250.5'],
  ['removes direction marks', '\u200F\u2067JOD\u2069\u200E', 'jod'],
  ['removes diacritics', 'يبعُد', 'يبعد'],
  ['removes tatweel', 'قبـــول', 'قبول'],
  ['collapses white space', ' 3.20\u00A0\u202FJD\n', '3.20 jd'],
  ['keeps the hamza of the dirham', 'د.إ', 'د.إ'],
])('%s', (_name, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
