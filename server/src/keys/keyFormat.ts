import { createHash, randomInt } from 'node:crypto';
import { normalizeText } from './normalizeText.js';

export const KEY_LENGTH = 16;
export const KEY_GROUP_LENGTH = 4;
const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

function generateGroup(): string {
  return Array.from({ length: KEY_GROUP_LENGTH }, () =>
    CROCKFORD_ALPHABET.charAt(randomInt(CROCKFORD_ALPHABET.length)),
  ).join('');
}

/** Returns 80 random bits in the form `XXXX-XXXX-XXXX-XXXX`. */
export function generateKey(): string {
  return Array.from({ length: KEY_LENGTH / KEY_GROUP_LENGTH }, generateGroup).join('-');
}

/** Applies Crockford's decoding rules, under which O is 0, and I and L are 1. */
export function normalizeKey(text: string): string {
  return normalizeText(text).replaceAll('O', '0').replace(/[IL]/g, '1');
}

/** A key has enough entropy that an unsalted hash cannot be reversed by enumeration. */
export function hashKey(key: string): string {
  return createHash('sha256').update(normalizeKey(key)).digest('hex');
}

export function getKeyEnding(key: string): string {
  return normalizeKey(key).slice(-KEY_GROUP_LENGTH);
}
