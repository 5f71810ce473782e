import { normalizeText, removeIgnoredCharacters } from '../../normalizeText';
import {
  ACCEPT_LABELS,
  ADDRESS_LABEL_QUALIFIERS,
  ADDRESS_LABELS,
  DECLINE_QUALIFIERS,
  DECLINE_WORDS,
  UNAVAILABLE_PHRASES,
  type AddressField,
} from './labelVocabulary';

/** A label that decides whether a screen is an offer screen. */
export type ScreenLabel = 'accept' | 'decline' | 'unavailable';

const COUNTDOWN = /(?:in |خلال )?\d{1,3}(?::\d\d)? ?(?:seconds?|secs?|s|ثانية|ثواني?|ث)?/;
const WORD_BOUNDARY = /[ _\-–—•·|:,.!…()[\]]+/;
const TEST_TAG = /^[a-z0-9]+(?:_[a-z0-9]+)+$/;
const KEYWORDS = [...ACCEPT_LABELS, ...DECLINE_WORDS].map(label => label.split(' ')[0]);
const KEYWORD = new RegExp(
  [...new Set(KEYWORDS), ...UNAVAILABLE_PHRASES].join('|').replaceAll(' ', '\\s+'),
);

function splitWords(text: string): string[] {
  return text.split(WORD_BOUNDARY).filter(word => word !== '');
}

/** Compose apps can expose test tags, such as `offer_btn_reject`, as content descriptions. */
export function isTestTag(normalizedText: string): boolean {
  return normalizedText.includes('_') && TEST_TAG.test(normalizedText);
}

export function classifyScreenLabel(text: string): ScreenLabel | null {
  // This runs on every text of every snapshot, and few texts contain a keyword.
  if (!KEYWORD.test(removeIgnoredCharacters(text).toLowerCase())) return null;

  const normalizedText = normalizeText(text);
  if (UNAVAILABLE_PHRASES.some(phrase => normalizedText.includes(phrase))) return 'unavailable';

  const words = splitWords(normalizedText.replace(COUNTDOWN, ' '));
  const hasDeclineWord = words.some(word => DECLINE_WORDS.has(word));
  if (isTestTag(normalizedText)) return hasDeclineWord ? 'decline' : null;
  if (ACCEPT_LABELS.has(words.join(' '))) return 'accept';
  const hasOtherWord = words.some(
    word => !DECLINE_WORDS.has(word) && !DECLINE_QUALIFIERS.has(word),
  );
  return hasDeclineWord && !hasOtherWord ? 'decline' : null;
}

function findAddressField(label: string): AddressField | null {
  if (ADDRESS_LABELS.pickup.includes(label)) return 'pickup';
  return ADDRESS_LABELS.destination.includes(label) ? 'destination' : null;
}

export function classifyAddressLabel(normalizedText: string): AddressField | null {
  const words = splitWords(normalizedText);
  const mainWords = words.filter(word => !ADDRESS_LABEL_QUALIFIERS.has(word));
  if (isTestTag(normalizedText)) return findAddressField(mainWords.at(-1) ?? '');
  return findAddressField(words.join(' ')) ?? findAddressField(mainWords.join(' '));
}
