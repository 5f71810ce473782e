/** Direction marks, zero-width characters, Arabic diacritics and tatweel. */
const IGNORED_CHARACTERS =
  /[\u064B-\u0652\u0670\u00AD\u061C\u0640\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** Arabic-Indic digits, Extended Arabic-Indic digits, and the Arabic separators. */
const ARABIC_NUMERALS = /[\u0660-\u0669\u06F0-\u06F9٫٬،]/g;
const ARABIC_SEPARATORS: Record<string, string> = { '٫': '.', '٬': ',', '،': ',' };

function toLatinNumeral(character: string): string {
  // In both Arabic digit sets, the low four bits of the code point are the digit's value.
  return ARABIC_SEPARATORS[character] ?? String(character.charCodeAt(0) % 16);
}

export function removeIgnoredCharacters(text: string): string {
  return text.replace(IGNORED_CHARACTERS, '');
}

/**
 * The form in which screen text and typed input are matched: Latin digits, lower case and single
 * spaces. Hamza is not folded, because it distinguishes the dinar د.أ from the dirham د.إ.
 */
export function normalizeText(text: string): string {
  return removeIgnoredCharacters(text)
    .replace(ARABIC_NUMERALS, toLatinNumeral)
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
