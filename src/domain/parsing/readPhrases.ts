import type { ScreenText } from './collectTexts';
import { classifyText, type Wording } from './wording/classifyText';
import { findMarker, type Quantity } from './wording/parseQuantities';

/** A text, with its wording as the adjacent texts qualify it. */
export interface Phrase {
  screenText: ScreenText;
  /** The second node of a quantity whose number and unit are separate nodes. */
  continuation?: ScreenText;
  wording: Wording;
}

export function createPhrase(screenText: ScreenText): Phrase {
  return { screenText, wording: classifyText(screenText.text) };
}

function isSplitQuantity(first: Phrase, second: Phrase): boolean {
  const { parent } = first.screenText.treeNode;
  return (
    (first.wording.kind === 'unit' || second.wording.kind === 'unit') &&
    first.wording.kind !== 'quantity' &&
    second.wording.kind !== 'quantity' &&
    parent === second.screenText.treeNode.parent &&
    parent?.node.children?.length === 2
  );
}

function joinPhrases(first: Phrase | undefined, second: Phrase): Phrase | null {
  if (!first || !isSplitQuantity(first, second)) return null;
  const wording = classifyText(`${first.screenText.text} ${second.screenText.text}`);
  if (wording.kind !== 'quantity') return null;
  return { screenText: first.screenText, continuation: second.screenText, wording };
}

function joinSplitQuantities(phrases: Phrase[]): Phrase[] {
  const joinedPhrases: Phrase[] = [];
  for (const phrase of phrases) {
    const joinedPhrase = joinPhrases(joinedPhrases.at(-1), phrase);
    if (joinedPhrase) joinedPhrases.pop();
    joinedPhrases.push(joinedPhrase ?? phrase);
  }
  return joinedPhrases;
}

/** A label without a digit, such as `Bonus` or `Trip`, marks the quantity that follows it. */
function applyLabel(quantity: Quantity, label: Wording | undefined): Quantity {
  if (!label || label.kind === 'quantity' || label.tokens.some(token => token.kind === 'number')) {
    return quantity;
  }
  if (label.kind === 'destination_label' && quantity.dimension !== 'money') {
    return { ...quantity, marker: 'trip' };
  }
  // A heading such as `New ride request` does not override the quantity's own `away`.
  if (quantity.marker && label.tokens.some(token => token.kind === 'unknown')) return quantity;
  return { ...quantity, marker: findMarker(label.tokens, quantity.dimension) ?? quantity.marker };
}

function qualifyQuantities(wording: Wording, previous?: Wording, next?: Wording): Quantity[] {
  // `دقيقة` alone is one minute, but beside a bare number it may be that number's unit.
  const isAmbiguous =
    wording.kind === 'unit' && (previous?.kind === 'number' || next?.kind === 'number');
  return wording.quantities.map(quantity =>
    applyLabel(isAmbiguous ? { ...quantity, value: NaN } : quantity, previous),
  );
}

/** Reads consecutive texts together: joins split quantities and applies labels. */
export function readPhrases(phrases: Phrase[]): Phrase[] {
  return joinSplitQuantities(phrases).map((phrase, index, joinedPhrases) => {
    if (phrase.wording.quantities.length === 0) return phrase;
    const quantities = qualifyQuantities(
      phrase.wording,
      joinedPhrases[index - 1]?.wording,
      joinedPhrases[index + 1]?.wording,
    );
    return { ...phrase, wording: { ...phrase.wording, quantities } };
  });
}
