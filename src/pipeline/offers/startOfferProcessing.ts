import { InvalidSnapshotError } from '../../domain/parsing/InvalidSnapshotError';
import { parseScreen } from '../../domain/parsing/parseScreen';
import { parseSnapshot } from '../../domain/parsing/parseSnapshot';
import { getAllowedSources } from '../../domain/settings/Settings';
import type { RootState } from '../../redux/AppStore';
import { selectAccess } from '../../redux/selectors/statusSelectors';
import type { SnapshotEvent } from '../../services/AccessibilityService';
import { captureSnapshot } from '../capture/captureSnapshot';
import type { PipelineContext } from '../PipelineContext';
import { publishOverdueTime } from '../startTimeUpdates';
import { OfferProcessor } from './OfferProcessor';
import type { ScreenEvent } from './ScreenEvent';

/**
 * A change in one of these re-evaluates the visible offers. The rule is not among them, because an
 * offer can interrupt typing and leave "1" saved in place of "10".
 */
const DECISION_INPUT_SELECTORS: ((state: RootState) => boolean)[] = [
  state => state.settings.running,
  state => state.settings.appAEnabled,
  state => state.settings.appBEnabled,
  state => selectAccess(state).isGranted,
];

/** Returns `null` for a snapshot that is invalid or whose source must not be read. */
function readSnapshot(
  { store, services }: PipelineContext,
  { snapshotId, json }: SnapshotEvent,
): ScreenEvent | null {
  const { settings } = store.getState();
  try {
    const snapshot = parseSnapshot(json);
    if (!getAllowedSources(settings).includes(snapshot.source)) return null;
    return {
      source: snapshot.source,
      snapshotId,
      screen: parseScreen(snapshot, settings.currency),
    };
  } catch (error) {
    if (!(error instanceof InvalidSnapshotError)) throw error;
    services.logger.warn(`Dropped snapshotId=${snapshotId}: ${error.message}`);
    return null;
  }
}

export function startOfferProcessing(context: PipelineContext): void {
  const { accessibility } = context.services;
  const processor = new OfferProcessor(context);
  processor.resolveInterruptedTap();

  function processSnapshot(snapshotEvent: SnapshotEvent): void {
    const screenEvent = readSnapshot(context, snapshotEvent);
    if (!screenEvent) return;
    processor.processScreen(screenEvent);
    publishOverdueTime(context);
    captureSnapshot(context, screenEvent, snapshotEvent.json);
  }

  // These precede the re-evaluation, so that a fare in the old currency is never evaluated.
  context.observeChanges(
    state => state.settings.country,
    () => processor.discardVisibleOffers(),
  );
  context.observeChanges(
    state => state.device.serviceState,
    serviceState => serviceState !== 'running' && processor.discardVisibleOffers(),
  );
  for (const selectInput of DECISION_INPUT_SELECTORS) {
    context.observeChanges(selectInput, () => processor.reevaluateVisibleOffers());
  }
  // Removes expired offers, with their addresses, from the stored list of recent offers.
  context.observeChanges(
    state => state.device.time,
    () => processor.processChanges(),
  );

  context.observeValue(
    state => getAllowedSources(state.settings),
    sources => accessibility.setAllowedSources(sources),
  );
  accessibility.onSnapshot(context.catchErrors(processSnapshot));
}
