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

interface Neighbours {
  previous: Wording | undefined;
  next: Wording | undefined;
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
  const isHeading = label.kind === 'free_text';
  // `New ride request` does not override the quantity's own `away`, and `Comfort+` marks nothing.
  if (isHeading && quantity.marker) return quantity;
  const tokens = isHeading ? label.tokens.filter(token => token.kind !== 'plus') : label.tokens;
  return { ...quantity, marker: findMarker(tokens, quantity.dimension) ?? quantity.marker };
}

/** `دقيقة` beside a number may be its unit, and an amount after a dash may end an estimate. */
function isFragment(quantity: Quantity, wording: Wording, { previous, next }: Neighbours): boolean {
  if (wording.kind === 'unit') return previous?.kind === 'number' || next?.kind === 'number';
  const followsDash = previous?.kind === 'caption' && previous.tokens.at(-1)?.kind === 'dash';
  return quantity.dimension === 'money' && followsDash;
}

/** `/km` or `per hour`. */
function isRateSuffix(wording: Wording | undefined): boolean {
  const [first, second] = wording?.tokens ?? [];
  return wording?.tokens.length === 2 && first?.kind === 'per' && second?.kind === 'unit';
}

function qualifyQuantity(quantity: Quantity, wording: Wording, neighbours: Neighbours): Quantity {
  if (quantity.dimension === 'money' && isRateSuffix(neighbours.next)) {
    return { ...quantity, marker: 'non_fare' };
  }
  const value = isFragment(quantity, wording, neighbours) ? NaN : quantity.value;
  return applyLabel({ ...quantity, value }, neighbours.previous);
}

/** An icon or a tagged container, which does not separate a label from its value. */
function isDecoration({ screenText, wording }: Phrase): boolean {
  return (
    screenText.isDescription &&
    (wording.kind === 'caption' || wording.kind === 'free_text') &&
    wording.tokens.some(token => token.kind === 'unknown') &&
    findMarker(wording.tokens, 'money') === null
  );
}

/** Reads consecutive texts together: joins split quantities and applies labels. */
export function readPhrases(phrases: Phrase[]): Phrase[] {
  const joinedPhrases = joinSplitQuantities(phrases);
  const wordings = joinedPhrases
    .filter(phrase => !isDecoration(phrase))
    .map(({ wording }) => wording);
  return joinedPhrases.map(phrase => {
    const { wording } = phrase;
    if (wording.quantities.length === 0) return phrase;
    const index = wordings.indexOf(wording);
    const neighbours = { previous: wordings[index - 1], next: wordings[index + 1] };
    const quantities = wording.quantities.map(quantity =>
      qualifyQuantity(quantity, wording, neighbours),
    );
    return { ...phrase, wording: { ...wording, quantities } };
  });
}
