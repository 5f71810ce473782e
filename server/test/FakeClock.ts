import type { Clock } from '../src/time.js';

export class FakeClock implements Clock {
  private time = new Date('2030-01-01T00:00:00Z');

  getCurrentTime() {
    return this.time;
  }

  setTime(isoTime: string) {
    this.time = new Date(isoTime);
  }
}
