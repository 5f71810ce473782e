import { containsText, type ScreenText, type TreeNode } from './collectTexts';
import { isAddressLabel, listFreeTexts } from './findAddresses';
import type { Phrase } from './readPhrases';

/** The label's node or its nearest clickable ancestor, unless a node on that path is disabled. */
function findEnabledControl(label: ScreenText): TreeNode | null {
  for (let current: TreeNode | null = label.treeNode; current; current = current.parent) {
    if (current.node.enabled === false) return null;
    if (current.node.clickable === true) return current;
  }
  return null;
}

/** A button may have one line of its own under the label; more than that are addresses. */
function containsAddresses(control: TreeNode, card: Phrase[]): boolean {
  const freeTexts = listFreeTexts(card).filter(({ screenText }) => !screenText.isDescription);
  const innerCount = freeTexts.filter(({ screenText }) => containsText(control, screenText)).length;
  return innerCount > 1 || (innerCount === 1 && freeTexts.length === 1);
}

function containsOfferDetails(control: TreeNode, card: Phrase[]): boolean {
  const innerPhrases = card.filter(({ screenText }) => containsText(control, screenText));
  return (
    innerPhrases.some(phrase => phrase.wording.quantities.length > 0 || isAddressLabel(phrase)) ||
    (innerPhrases.length > 0 && containsAddresses(control, card))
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
