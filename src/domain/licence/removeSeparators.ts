import { normalizeText } from '../normalizeText';

/** Spaces, and the hyphens, dashes and minus signs that keyboards and chat apps produce. */
const SEPARATORS = /[\s\-\u2010-\u2015\u2212]/g;

/** A typed or pasted code in lower case, with Latin digits and no space, dash or direction mark. */
export function removeSeparators(text: string): string {
  return normalizeText(text).replace(SEPARATORS, '');
}
