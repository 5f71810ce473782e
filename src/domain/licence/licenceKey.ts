import { normalizeText } from '../normalizeText';
import { removeSeparators } from './removeSeparators';

export const KEY_LENGTH = 16;

const KEY_CHARACTERS = /^[0-9A-HJKMNP-TV-Z]*$/;
const KEY_GROUPS = /.{1,4}/gu;
/** A key in its issued form, with no further group attached. */
const KEY_IN_MESSAGE = /(?:^|[^a-z\d-])((?:[a-z\d]{4}-){3}[a-z\d]{4})(?![a-z\d-])/;

export type KeyError = 'empty' | 'invalid_characters' | 'too_short' | 'too_long';

/** Applies Crockford's base32 decoding rules, under which O is 0, and I and L are 1. */
export function normalizeKey(text: string): string {
  return removeSeparators(text).toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
}

/** Groups a whole or partial key in fours. Of a pasted message, only the key in it is kept. */
export function formatKey(text: string): string {
  const key = KEY_IN_MESSAGE.exec(normalizeText(text))?.[1] ?? text;
  return normalizeKey(key).match(KEY_GROUPS)?.join('-') ?? '';
}

export function parseKey(text: string): { value: string } | { error: KeyError } {
  const value = formatKey(text);
  const characters = normalizeKey(value);
  if (characters === '') return { error: 'empty' };
  if (!KEY_CHARACTERS.test(characters)) return { error: 'invalid_characters' };
  if (characters.length < KEY_LENGTH) return { error: 'too_short' };
  return characters.length > KEY_LENGTH ? { error: 'too_long' } : { value };
}
