import type { OfferCard } from '../parsing/ParsedScreen';
import type { Offer } from './Offer';

/** An offer that is on the screen, or was so recently that it would be a duplicate. */
export interface RecentOffer {
  record: Offer;
  /** The latest values. The record keeps the fare and pickup time that were evaluated. */
  card: OfferCard;
  isTapped: boolean;
  isVisible: boolean;
  /** The `elapsedTime` at which `isVisible` last changed. */
  visibilityChangeTime: number;
}
