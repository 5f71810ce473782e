import { parseDecimal } from '../../parseDecimal';
import { QUANTITY_VOCABULARY, SPELLING_REWRITES, type Word } from './quantityVocabulary';

/** An ambiguous number, or a time such as `0:12`, has the value `NaN`. */
export type Token = Word | { kind: 'number'; value: number };

/** Latin, accented Latin, Cyrillic and Arabic. */
const LETTER_RANGES = 'a-z\u00E0-\u024F\u0400-\u04FF\u0621-\u06D3';
const NUMBER_PATTERN = '\\.?\\d+(?:[.,:]\\d+)*';
/** A number, a word with the dots of an abbreviation, or any other single character. */
const LEXEME = new RegExp(`${NUMBER_PATTERN}|[${LETTER_RANGES}][${LETTER_RANGES}.]*|\\S`, 'g');
const LETTER = new RegExp(`^[${LETTER_RANGES}]`);
const DIGIT = /\d/;
const ARABIC_AND_PREFIX = 'و';

function findWord(lexeme: string): Word | undefined {
  const spelling = lexeme.replaceAll('.', '');
  const stem = spelling.startsWith(ARABIC_AND_PREFIX) ? spelling.slice(1) : spelling;
  return QUANTITY_VOCABULARY.get(spelling) ?? QUANTITY_VOCABULARY.get(stem);
}

function toToken(lexeme: string): Token {
  const word = findWord(lexeme);
  if (word) return word;
  if (LETTER.test(lexeme)) return { kind: 'unknown' };
  return DIGIT.test(lexeme) ? { kind: 'number', value: parseDecimal(lexeme) } : { kind: 'neutral' };
}

/** A word outside the vocabulary is `unknown`, and a symbol outside it is `neutral`. */
export function tokenizeText(normalizedText: string): Token[] {
  const text = SPELLING_REWRITES.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    normalizedText,
  );
  return (text.match(LEXEME) ?? []).map(toToken);
}
