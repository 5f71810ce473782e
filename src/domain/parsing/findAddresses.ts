import type { Phrase } from './readPhrases';
import type { AddressField } from './wording/labelVocabulary';

type AddressPhrases = [pickup?: Phrase, destination?: Phrase];

export function isAddressLabel({ wording }: Phrase): boolean {
  return wording.kind === 'pickup_label' || wording.kind === 'destination_label';
}

function isButton({ screenText }: Phrase): boolean {
  const { className, clickable = false } = screenText.treeNode.node;
  return className === 'android.widget.Button' || (screenText.isDescription && clickable);
}

/** Descriptions count only where no text is displayed, because most of them describe an icon. */
export function listFreeTexts(phrases: Phrase[]): Phrase[] {
  const freeTexts = phrases.filter(
    phrase => phrase.wording.kind === 'free_text' && !isButton(phrase),
  );
  const displayedTexts = freeTexts.filter(({ screenText }) => !screenText.isDescription);
  return displayedTexts.length > 0 ? displayedTexts : freeTexts;
}

/** The free texts between the field's label and the other field's; `null` without that label. */
function listLabelledTexts(card: Phrase[], field: AddressField): Phrase[] | null {
  const labelKind = `${field}_label`;
  const labelIndex = card.findIndex(({ wording }) => wording.kind === labelKind);
  if (labelIndex === -1) return null;
  const section = card.slice(labelIndex);
  const endIndex = section.findIndex(
    phrase => isAddressLabel(phrase) && phrase.wording.kind !== labelKind,
  );
  return listFreeTexts(endIndex === -1 ? section : section.slice(0, endIndex));
}

function areSiblings(first?: Phrase, second?: Phrase): boolean {
  return first?.screenText.treeNode.parent === second?.screenText.treeNode.parent;
}

function findAddressPhrases(card: Phrase[]): AddressPhrases {
  const pickupTexts = listLabelledTexts(card, 'pickup');
  const destinationTexts = listLabelledTexts(card, 'destination');
  if (destinationTexts) return [pickupTexts?.[0], destinationTexts[0]];
  if (pickupTexts) {
    const [first, second] = pickupTexts;
    return areSiblings(first, second) ? [first, second] : [first];
  }
  const [last, secondLast] = listFreeTexts(card).reverse();
  return areSiblings(secondLast, last) ? [secondLast, last] : [last];
}

export function findAddresses(card: Phrase[]): Record<AddressField, string> {
  const [pickup, destination] = findAddressPhrases(card);
  return {
    pickup: pickup?.screenText.text.trim() ?? '',
    destination: destination?.screenText.text.trim() ?? '',
  };
}
