import fc from 'fast-check';

const DIGIT_ZEROS = [0x30, 0x660, 0x6f0];
const SEPARATORS = ['', ' ', '\u00A0', '\n', '-', '\u2013'];
const DIRECTION_MARKS = ['\u200E', '\u200F', '\u061C', '\u202A', '\u202C', '\u2066', '\u2069'];

function listSpellings(character: string) {
  return /\d/.test(character)
    ? DIGIT_ZEROS.map(zero => String.fromCharCode(zero + Number(character)))
    : [character.toLowerCase(), character.toUpperCase()];
}

/** `text` in any digit set and letter case, with spaces, dashes and direction marks anywhere. */
export function generateTypedVariants(text: string) {
  const filler = fc.oneof(fc.constant(''), fc.constantFrom(...SEPARATORS, ...DIRECTION_MARKS));
  const characters = text.split('').map(character => fc.constantFrom(...listSpellings(character)));
  return fc
    .tuple(filler, ...characters.flatMap(character => [character, filler]))
    .map(parts => parts.join(''));
}
