import { removeSeparators } from './removeSeparators';

/** Applies Crockford's base32 decoding rules, under which O is 0, and I and L are 1. */
export function normalizeKey(text: string): string {
  return removeSeparators(text).toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
}
