import { createOfferScreen } from '../../dev/screens/offerScreens';
import type { Capture } from '../../src/domain/capture/Capture';

let captureCount = 0;

/** Saved at 11:00 in Amman on the day of `START_TIME`. */
export function createCapture(snapshot = createOfferScreen()): Capture {
  captureCount += 1;
  return {
    id: `capture-${captureCount}`,
    createdAt: '2027-01-09T08:00:00.000Z',
    source: snapshot.source,
    nodeTreeJson: JSON.stringify(snapshot),
  };
}
