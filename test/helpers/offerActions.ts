import {
  createIdleScreen,
  createOfferScreen,
  type OfferScreenOptions,
} from '../../dev/screens/offerScreens';
import type { HeadlessApp } from '../../dev/startHeadlessApp';
import type { ScreenSnapshot } from '../../src/domain/parsing/ScreenSnapshot';

/** Shows a driver app's screen and lets `durationMs` pass. */
export async function showScreen(
  { services }: HeadlessApp,
  snapshot: ScreenSnapshot,
  durationMs = 0,
) {
  services.accessibility.showScreen(snapshot);
  await services.clock.advanceTime(durationMs);
}

/** Shows an offer that leaves the screen soon enough to confirm a tap. */
export async function sendOffer(app: HeadlessApp, options: Partial<OfferScreenOptions> = {}) {
  await showScreen(app, createOfferScreen(options), 1200);
  await showScreen(app, createIdleScreen(options.source), 800);
}

export type TimedScreen = [snapshot: ScreenSnapshot, durationMs: number];

export async function showScreens(app: HeadlessApp, screens: TimedScreen[]) {
  for (const [snapshot, durationMs] of screens) await showScreen(app, snapshot, durationMs);
}
