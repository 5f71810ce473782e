import demoKeys from '../../server/dev/demoKeys.json';
import { normalizeKey } from '../../src/domain/licence/licenceKey';
import type { Purchase } from '../../src/services/BillingService';
import type { Clock } from '../../src/services/Clock';

/** The real server's dev entry inserts the same keys. */
export const DEMO_KEYS: readonly { key: string; durationDays: number; revoked: boolean }[] =
  demoKeys;

/** One period of access that a device holds or once held. */
export interface Grant {
  kind: 'trial' | 'key' | 'subscription';
  /** The phone number, normalised key or purchase token. */
  credential: string;
  deviceId: string;
  expiryTime: number;
  revocationTime: number | null;
}

export interface IssuedKey {
  /** Normalised. */
  key: string;
  durationDays: number;
  isRevoked: boolean;
}

/** What the server and the store keep, which outlives the app's process. It is plain JSON. */
export interface BackendState {
  /** The true time at which the phone's `elapsedTime` was 0. */
  bootTime: number;
  keys: IssuedKey[];
  grants: Grant[];
  storeAccount: { purchases: Purchase[] };
}

export function createBackendState(clock: Clock): BackendState {
  const { wallTime, elapsedTime } = clock.readTime();
  return {
    bootTime: wallTime - elapsedTime,
    keys: DEMO_KEYS.map(({ key, durationDays, revoked }) => ({
      key: normalizeKey(key),
      durationDays,
      isRevoked: revoked,
    })),
    grants: [],
    storeAccount: { purchases: [] },
  };
}

/** The time of the server and the store, which a change of the phone's wall time does not affect. */
export function getBackendTime({ bootTime }: BackendState, clock: Clock): number {
  return Math.round(bootTime + clock.readTime().elapsedTime);
}
