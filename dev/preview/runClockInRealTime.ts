import type { FakeClock } from '../services/FakeClock';

const TICK_INTERVAL_MS = 50;

export function runClockInRealTime(clock: FakeClock): void {
  let lastTickTime = Date.now();
  setInterval(() => {
    const tickTime = Date.now();
    void clock.advanceTime(tickTime - lastTickTime);
    lastTickTime = tickTime;
  }, TICK_INTERVAL_MS);
}
