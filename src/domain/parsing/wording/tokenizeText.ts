import { parseDecimal } from '../../parseDecimal';
import { QUANTITY_VOCABULARY, SPELLING_REWRITES, type Word } from './quantityVocabulary';

/** An ambiguous number, or a time such as `0:12`, has the value `NaN`. */
export type Token = Word | { kind: 'number'; value: number };

/** A number, a word with the dots of an abbreviation, or any other single character. */
const LEXEME = /\.?\d+(?:[.,:]\d+)*|[a-zà-öø-ɏЀ-ӿء-ۓ][a-zà-öø-ɏЀ-ӿء-ۓ.]*|\S/g;
const LETTER = /^[a-zà-öø-ɏЀ-ӿء-ۓ]/;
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
