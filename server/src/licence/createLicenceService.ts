import type { KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import type { LicenceResponse } from '../api/schemas.js';
import type { Database } from '../database/createDatabase.js';
import type { PurchaseService } from '../purchases/createPurchaseService.js';
import type { Clock } from '../time.js';
import { prepareGrantQuery } from './prepareGrantQuery.js';
import { selectLicence } from './selectLicence.js';
import { signLicence, type LicenceSnapshot } from './signLicence.js';

export interface LicenceService {
  /** Returns the licence that the database holds, without contacting the store. */
  getStoredLicence: (deviceId: string) => Promise<LicenceResponse>;
  /** Returns the licence after rechecking the device's due purchases with the store. */
  getCurrentLicence: (deviceId: string) => Promise<LicenceResponse>;
}

interface LicenceServiceOptions {
  database: Database;
  purchaseService: PurchaseService;
  signingKey: KeyObject;
  clock: Clock;
  logger: Logger;
}

interface DeviceSnapshot extends LicenceSnapshot {
  duePurchaseTokens: string[];
}

export function createLicenceService(options: LicenceServiceOptions): LicenceService {
  const { database, purchaseService, signingKey, clock, logger } = options;
  const findGrants = prepareGrantQuery(database);

  async function readSnapshot(deviceId: string): Promise<DeviceSnapshot> {
    const readAt = clock.getCurrentTime();
    const grants = await findGrants(deviceId, readAt);
    return {
      deviceId,
      readAt,
      licence: selectLicence(grants, readAt),
      duePurchaseTokens: grants.flatMap(grant => grant.duePurchaseToken ?? []),
    };
  }

  async function refreshSnapshot(staleSnapshot: DeviceSnapshot): Promise<DeviceSnapshot> {
    const results = await Promise.allSettled(
      staleSnapshot.duePurchaseTokens.map(purchaseService.recheckPurchase),
    );
    const snapshot = await readSnapshot(staleSnapshot.deviceId);
    const failure = results.find(result => result.status === 'rejected');
    if (!failure) {
      return snapshot;
    }
    // The unchecked subscription may have renewed. A signed `expired` would end the app's grace
    // period at once, whereas an error leaves its cached licence in place.
    if (snapshot.licence.state !== 'active') {
      throw failure.reason;
    }
    logger.warn({ err: failure.reason as unknown }, 'purchase recheck failed');
    return snapshot;
  }

  return {
    getStoredLicence: async deviceId => signLicence(await readSnapshot(deviceId), signingKey),

    getCurrentLicence: async deviceId => {
      const snapshot = await readSnapshot(deviceId);
      const isStale = snapshot.duePurchaseTokens.length > 0;
      return signLicence(isStale ? await refreshSnapshot(snapshot) : snapshot, signingKey);
    },
  };
}
