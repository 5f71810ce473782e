import { normalizeText } from '../../normalizeText';
import { classifyAddressLabel, isTestTag } from './classifyLabel';
import type { AddressField } from './labelVocabulary';
import { parseQuantities, type Quantity } from './parseQuantities';
import { tokenizeText, type Token } from './tokenizeText';

const COUNTDOWN_SUFFIX =
  /\d(?::\d\d| ?(?:seconds?|secs?|s|ثانية|ثواني?|ث))(?: left| remaining| متبقية)?\)?$/;
const COORDINATE = /\d\.\d{4}/;

type TextKind =
  /** At least one amount, duration or distance. */
  | 'quantity'
  /** A single number or a single unit, which may be one half of a quantity. */
  | 'number'
  | 'unit'
  | `${AddressField}_label`
  /** Known words with no quantity (`Cash`, `1.3x`), a countdown or a test tag. */
  | 'caption'
  /** Anything else, such as an address or a service name. */
  | 'free_text';

/** What one text says, regardless of its position on the screen. */
export interface Wording {
  kind: TextKind;
  normalizedText: string;
  tokens: Token[];
  quantities: Quantity[];
}

function getKindWithoutQuantity(normalizedText: string, tokens: Token[]): TextKind {
  const addressField = classifyAddressLabel(normalizedText);
  if (addressField) return `${addressField}_label`;
  if (isTestTag(normalizedText) || COUNTDOWN_SUFFIX.test(normalizedText)) return 'caption';
  const [firstToken] = tokens;
  const isFreeText =
    tokens.some(token => token.kind === 'unknown') ||
    COORDINATE.test(normalizedText) ||
    // A distance unit that measures nothing is part of an address, as in `Km 14`.
    (firstToken?.kind === 'unit' && firstToken.unit.dimension === 'distance');
  return isFreeText ? 'free_text' : 'caption';
}

function getKind(normalizedText: string, tokens: Token[], quantities: Quantity[]): TextKind {
  const singleTokenKind = tokens.length === 1 ? tokens[0]?.kind : undefined;
  if (singleTokenKind === 'number' || singleTokenKind === 'unit') return singleTokenKind;
  return quantities.length > 0 ? 'quantity' : getKindWithoutQuantity(normalizedText, tokens);
}

export function classifyText(text: string): Wording {
  const normalizedText = normalizeText(text);
  const tokens = tokenizeText(normalizedText);
  const quantities = tokens.some(token => token.kind === 'unknown') ? [] : parseQuantities(tokens);
  return { kind: getKind(normalizedText, tokens, quantities), normalizedText, tokens, quantities };
}
