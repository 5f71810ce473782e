import type { Currency } from '../money';
import { listMissingFields, type RequiredField } from '../offer/listMissingFields';
import type { ParsedScreen } from '../parsing/ParsedScreen';
import { parseScreen } from '../parsing/parseScreen';
import type { ScreenSnapshot } from '../parsing/ScreenSnapshot';
import { PICKUP_LIMIT_RANGE } from '../rule/Rule';

export interface SnapshotInspection {
  screen: ParsedScreen;
  currency: Currency;
  /** What an offer screen lacks for a rule that has a pickup limit. */
  missingFields: RequiredField[];
}

/** Parses a saved snapshot. A snapshot has no country, so its fare decides the currency. */
export function inspectSnapshot(snapshot: ScreenSnapshot): SnapshotInspection {
  const screenInRiyals = parseScreen(snapshot, 'SAR');
  const hasRiyalFare = screenInRiyals.kind === 'offer' && screenInRiyals.fields.fare !== null;
  const screen = hasRiyalFare ? screenInRiyals : parseScreen(snapshot, 'JOD');
  const rule = { maxPickupMin: PICKUP_LIMIT_RANGE.max };
  return {
    screen,
    currency: hasRiyalFare ? 'SAR' : 'JOD',
    missingFields: screen.kind === 'offer' ? listMissingFields(screen, rule) : [],
  };
}
