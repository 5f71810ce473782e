import type { Source } from '../offer/Offer';

/** A driver app's screen, saved on the phone for troubleshooting. A capture file is its JSON. */
export interface Capture {
  id: string;
  createdAt: string;
  source: Source;
  /** A serialised `ScreenSnapshot`. */
  nodeTreeJson: string;
}
