import type { KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import type { Database } from './database/createDatabase.js';
import { createLicenceService, type LicenceService } from './licence/createLicenceService.js';
import { createPurchaseService, type PurchaseService } from './purchases/createPurchaseService.js';
import type { PurchaseVerifier } from './purchases/PurchaseVerifier.js';
import type { Clock } from './time.js';

/** The collaborators that an entry point supplies. */
export interface Dependencies {
  purchaseVerifier: PurchaseVerifier;
  clock: Clock;
  logger: Logger;
}

export interface Services extends Dependencies {
  database: Database;
  purchaseService: PurchaseService;
  licenceService: LicenceService;
}

export function createServices(
  dependencies: Dependencies,
  database: Database,
  signingKey: KeyObject,
): Services {
  const options = { ...dependencies, database };
  const purchaseService = createPurchaseService(options);
  const licenceService = createLicenceService({ ...options, purchaseService, signingKey });
  return { ...options, purchaseService, licenceService };
}
