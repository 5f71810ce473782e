import type { OfferFields } from '../offer/Offer';
import type { NodePath, NodeText } from './ScreenSnapshot';

export interface AcceptControl {
  nodePath: NodePath;
  /** The label, fare and pickup-time nodes, which are read again just before the click. */
  expectedTexts: NodeText[];
}

export interface OfferCard {
  fields: OfferFields;
  /** The card's addresses, service name and notes, normalised. */
  freeTexts: string[];
}

export interface OfferScreen extends OfferCard {
  kind: 'offer';
  acceptControl: AcceptControl | null;
}

/** `unavailable`: the screen says that an offer expired or went to another driver. */
export type ParsedScreen = OfferScreen | { kind: 'idle' | 'unavailable' };
