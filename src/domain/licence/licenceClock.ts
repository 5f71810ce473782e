import type { ClockReading } from '../time';

/** Estimates the server's time. Setting the phone's clock back neither reverses nor stops it. */
export interface LicenceClock {
  /** The server's time minus the phone's, at the last server answer. */
  serverOffsetMs: number;
  /** The licence time at the last checkpoint, and `ClockReading.elapsedTime` at that instant. */
  checkpointTime: number;
  checkpointElapsedTime: number;
}

export function createLicenceClock(serverTime: number, reading: ClockReading): LicenceClock {
  return {
    serverOffsetMs: serverTime - reading.wallTime,
    checkpointTime: serverTime,
    checkpointElapsedTime: reading.elapsedTime,
  };
}

export function getLicenceTime(
  clock: LicenceClock,
  { wallTime, elapsedTime }: ClockReading,
): number {
  const hasRebooted = elapsedTime < clock.checkpointElapsedTime;
  const sinceCheckpointMs = hasRebooted ? elapsedTime : elapsedTime - clock.checkpointElapsedTime;
  return Math.max(wallTime + clock.serverOffsetMs, clock.checkpointTime + sinceCheckpointMs);
}

export function advanceLicenceClock(clock: LicenceClock, reading: ClockReading): LicenceClock {
  return {
    serverOffsetMs: clock.serverOffsetMs,
    checkpointTime: getLicenceTime(clock, reading),
    checkpointElapsedTime: reading.elapsedTime,
  };
}
