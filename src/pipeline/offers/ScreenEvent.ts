import type { Source } from '../../domain/offer/Offer';
import type { ParsedScreen } from '../../domain/parsing/ParsedScreen';

/** A parsed snapshot. */
export interface ScreenEvent {
  source: Source;
  snapshotId: number;
  screen: ParsedScreen;
}
