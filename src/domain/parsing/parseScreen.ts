import type { Currency } from '../money';
import { collectTexts, containsText, getNodePath, type ScreenText } from './collectTexts';
import { findAcceptTarget } from './findAcceptTarget';
import { findAddresses, listFreeTexts } from './findAddresses';
import {
  findDistance,
  findFare,
  findPickupTime,
  hasDurationOrDistance,
  hasFareOrPickupTime,
  type QuantityMatch,
} from './findQuantities';
import type { OfferScreen, ParsedScreen } from './ParsedScreen';
import { createPhrase, readPhrases, type Phrase } from './readPhrases';
import type { NodeText, ScreenSnapshot } from './ScreenSnapshot';
import { classifyScreenLabel, type ScreenLabel } from './wording/classifyLabel';

type ScreenLabels = Record<ScreenLabel, ScreenText[]>;

function findLabels(texts: ScreenText[]): ScreenLabels {
  const labels: ScreenLabels = { accept: [], decline: [], unavailable: [] };
  for (const screenText of texts) {
    const label = classifyScreenLabel(screenText.text);
    if (label) labels[label].push(screenText);
  }
  return labels;
}

function createPhrases(texts: ScreenText[], controlLabels: Set<ScreenText>): Phrase[] {
  return texts.filter(screenText => !controlLabels.has(screenText)).map(createPhrase);
}

/**
 * The phrases of the label's lowest ancestor that contains a duration or a distance; empty if it
 * has no such ancestor. Texts outside that ancestor are never classified.
 */
function findCard(
  label: ScreenText,
  texts: ScreenText[],
  controlLabels: Set<ScreenText>,
): Phrase[] {
  let phrases: Phrase[] = [];
  let startIndex = label.treeNode.textStartIndex;
  let endIndex = startIndex;
  for (let ancestor = label.treeNode.parent; ancestor; ancestor = ancestor.parent) {
    const addsNoText = ancestor.textStartIndex === startIndex && ancestor.textEndIndex === endIndex;
    if (addsNoText) continue;
    phrases = [
      ...createPhrases(texts.slice(ancestor.textStartIndex, startIndex), controlLabels),
      ...phrases,
      ...createPhrases(texts.slice(endIndex, ancestor.textEndIndex), controlLabels),
    ];
    startIndex = ancestor.textStartIndex;
    endIndex = ancestor.textEndIndex;
    const card = readPhrases(phrases);
    if (hasDurationOrDistance(card)) return card;
  }
  return [];
}

function listMatchedTexts(match: QuantityMatch | null): ScreenText[] {
  return (match?.phrases ?? []).flatMap(({ screenText, continuation }) =>
    continuation ? [screenText, continuation] : [screenText],
  );
}

function toNodeText({ treeNode, text }: ScreenText): NodeText {
  return { nodePath: getNodePath(treeNode), text };
}

function parseCard(card: Phrase[], labels: ScreenLabels, currency: Currency): OfferScreen {
  const fare = findFare(card, currency);
  const pickupTime = findPickupTime(card);
  const target = findAcceptTarget(labels.accept, labels.decline, card);
  const details = target
    ? card.filter(({ screenText }) => !containsText(target, screenText))
    : card;
  const evaluatedTexts = [
    ...labels.accept,
    ...listMatchedTexts(fare),
    ...listMatchedTexts(pickupTime),
  ];

  return {
    kind: 'offer',
    fields: {
      fare: fare?.value ?? null,
      pickupMin: pickupTime?.value ?? null,
      distanceKm: findDistance(card)?.value ?? null,
      ...findAddresses(details),
    },
    freeTexts: listFreeTexts(details).map(({ wording }) => wording.normalizedText),
    acceptControl: target && {
      nodePath: getNodePath(target),
      expectedTexts: evaluatedTexts.map(toNodeText),
    },
  };
}

/** Reads a screen from its wording and tree structure alone. Throws `InvalidSnapshotError`. */
export function parseScreen({ windows }: ScreenSnapshot, currency: Currency): ParsedScreen {
  const texts = collectTexts(windows);
  const labels = findLabels(texts);
  if (labels.unavailable.length > 0) return { kind: 'unavailable' };

  const cardLabel = labels.accept[0] ?? labels.decline[0];
  if (!cardLabel) return { kind: 'idle' };

  const controlLabels = new Set([...labels.accept, ...labels.decline]);
  const card = findCard(cardLabel, texts, controlLabels);
  const isOfferScreen =
    hasFareOrPickupTime(card) ||
    hasFareOrPickupTime(readPhrases(createPhrases(texts, controlLabels)));
  return isOfferScreen ? parseCard(card, labels, currency) : { kind: 'idle' };
}
