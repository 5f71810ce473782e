import type { Offer } from '../../src/domain/offer/Offer';
import type { ScreenSnapshot } from '../../src/domain/parsing/ScreenSnapshot';
import { saveRule } from '../../src/redux/ruleSlice';
import { installDriver } from '../demo/installDriver';
import { createFakeServices } from '../services/createFakeServices';
import { FakeClock } from '../services/FakeClock';
import { listRecordedOffers, startHeadlessApp, type HeadlessApp } from '../startHeadlessApp';
import type { Scenario, ScenarioEvent, Tap } from './scenarioSchema';

const START_TIME = Date.UTC(2027, 0, 1, 9);
const TRAILING_DURATION_MS = 10_000;

export interface ScenarioResult {
  name: string;
  taps: Tap[];
  /** Oldest first. */
  offers: Offer[];
}

function applyEvent({ store, services }: HeadlessApp, event: ScenarioEvent): void {
  if (event.rule) {
    store.dispatch(saveRule(event.rule));
  } else if (event.notificationAction) {
    services.notifications.pressAction(event.notificationAction);
  } else {
    const source = (event.snapshot as Partial<ScreenSnapshot> | null)?.source ?? 'A';
    services.accessibility.sendJson(source, JSON.stringify(event.snapshot));
  }
}

export async function runScenario(scenario: Scenario): Promise<ScenarioResult> {
  const { name, country, rule, settings, licenceState, events } = scenario;
  const clock = new FakeClock(START_TIME);
  const services = createFakeServices(clock);
  await installDriver(services, { country, rule, settings, licence: { state: licenceState } });
  const app = await startHeadlessApp(services);

  const getOffsetMs = (): number => clock.readTime().wallTime - START_TIME;
  const taps: Tap[] = [];
  services.accessibility.tapEvents.addListener(({ source, nodePath }) => {
    taps.push({ offsetMs: getOffsetMs(), source, nodePath });
  });

  for (const event of events.toSorted((left, right) => left.offsetMs - right.offsetMs)) {
    await clock.advanceTime(event.offsetMs - getOffsetMs());
    applyEvent(app, event);
  }
  await clock.advanceTime(TRAILING_DURATION_MS);
  return { name, taps, offers: listRecordedOffers(app) };
}
