import { HOUR_MS, type ClockReading } from '../../src/domain/time';
import type { CancelTimeout, Clock } from '../../src/services/Clock';
import { flushPromises } from './flushPromises';

interface Timeout {
  dueTime: number;
  callback: () => void;
}

/** A virtual clock: time passes only when a method says so. */
export class FakeClock implements Clock {
  /** Like Android's uptime, which timeouts follow, this stops in deep sleep. */
  private uptime = 0;
  private timeouts: Timeout[] = [];

  constructor(
    private wallTime: number,
    private elapsedTime = HOUR_MS,
  ) {}

  readTime(): ClockReading {
    return { wallTime: this.wallTime, elapsedTime: this.elapsedTime };
  }

  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout {
    const timeout = { dueTime: this.uptime + Math.max(delayMs, 0), callback };
    this.timeouts = [...this.timeouts, timeout].sort((left, right) => left.dueTime - right.dueTime);
    return () => {
      this.timeouts = this.timeouts.filter(other => other !== timeout);
    };
  }

  /** Runs each timeout that becomes due, and the promise callbacks that follow it. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTime = this.uptime + durationMs;
    await flushPromises();
    for (let next = this.timeouts[0]; next && next.dueTime <= endTime; next = this.timeouts[0]) {
      this.timeouts.shift();
      this.advanceUptimeTo(next.dueTime);
      next.callback();
      await flushPromises();
    }
    this.advanceUptimeTo(endTime);
  }

  /** Time passes, but no timeout comes nearer. */
  simulateDeepSleep(durationMs: number): void {
    this.wallTime += durationMs;
    this.elapsedTime += durationMs;
  }

  /** The driver changes the phone's date or time. */
  shiftWallTime(offsetMs: number): void {
    this.wallTime += offsetMs;
  }

  private advanceUptimeTo(uptime: number): void {
    const durationMs = Math.max(uptime - this.uptime, 0);
    this.uptime += durationMs;
    this.simulateDeepSleep(durationMs);
  }
}
