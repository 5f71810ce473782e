import { containsText, type ScreenText, type TreeNode } from './collectTexts';
import { findAddresses, isAddressLabel, listFreeTexts } from './findAddresses';
import type { Phrase } from './readPhrases';

/** The label's node or its nearest clickable ancestor, unless a node on that path is disabled. */
function findEnabledControl(label: ScreenText): TreeNode | null {
  for (let current: TreeNode | null = label.treeNode; current; current = current.parent) {
    if (current.node.enabled === false) return null;
    if (current.node.clickable === true) return current;
  }
  return null;
}

/** A button may have one line of its own, provided that both addresses are outside it. */
function containsAddress(innerPhrases: Phrase[], card: Phrase[]): boolean {
  const lines = listFreeTexts(innerPhrases).filter(({ screenText }) => !screenText.isDescription);
  if (lines.length !== 1) return lines.length > 1;
  return findAddresses(card.filter(phrase => !innerPhrases.includes(phrase))).destination === '';
}

function containsOfferDetails(control: TreeNode, card: Phrase[]): boolean {
  const innerPhrases = card.filter(({ screenText }) => containsText(control, screenText));
  return (
    innerPhrases.some(phrase => phrase.wording.quantities.length > 0 || isAddressLabel(phrase)) ||
    containsAddress(innerPhrases, card)
  );
}

/** The node to click, or `null` unless a click on exactly one node can only mean Accept. */
export function findAcceptTarget(
  acceptLabels: ScreenText[],
  declineLabels: ScreenText[],
  card: Phrase[],
): TreeNode | null {
  // A button can repeat its child's label as its own description.
  const [label, ...otherLabels] = acceptLabels;
  const control = label && findEnabledControl(label);
  if (!control) return null;
  const isAmbiguous =
    otherLabels.some(
      other => !containsText(label.treeNode, other) || findEnabledControl(other) !== control,
    ) ||
    declineLabels.some(declineLabel => containsText(control, declineLabel)) ||
    containsOfferDetails(control, card);
  return isAmbiguous ? null : control;
}
