import type { ClockReading } from '../time';

/** Estimates the server's time. Setting the phone's clock back neither reverses nor stops it. */
export interface LicenceClock {
  /** The server's time minus the phone's, at the last server answer. */
  serverOffsetMs: number;
  /** The licence time at the last checkpoint, and the phone's clocks at that instant. */
  checkpointTime: number;
  checkpointReading: ClockReading;
}

export function createLicenceClock(serverTime: number, reading: ClockReading): LicenceClock {
  return {
    serverOffsetMs: serverTime - reading.wallTime,
    checkpointTime: serverTime,
    checkpointReading: reading,
  };
}

function getDurationMs(start: ClockReading, end: ClockReading): number {
  const hasRebooted = end.elapsedTime < start.elapsedTime;
  // Only the wall time advances while the phone is switched off.
  return hasRebooted
    ? Math.max(end.elapsedTime, end.wallTime - start.wallTime)
    : end.elapsedTime - start.elapsedTime;
}

export function getLicenceTime(clock: LicenceClock, reading: ClockReading): number {
  const sinceCheckpointMs = getDurationMs(clock.checkpointReading, reading);
  return Math.max(
    reading.wallTime + clock.serverOffsetMs,
    clock.checkpointTime + sinceCheckpointMs,
  );
}

export function advanceLicenceClock(clock: LicenceClock, reading: ClockReading): LicenceClock {
  return {
    serverOffsetMs: clock.serverOffsetMs,
    checkpointTime: getLicenceTime(clock, reading),
    checkpointReading: reading,
  };
}
