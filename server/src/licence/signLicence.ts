import type { KeyObject } from 'node:crypto';
import { CompactSign } from 'jose';
import type { LicenceResponse } from '../api/schemas.js';
import type { Licence } from './selectLicence.js';

export interface LicenceSnapshot {
  deviceId: string;
  licence: Licence;
  /** Taken before the grants are read, so a slow response never outranks one with newer data. */
  readAt: Date;
}

/** The token has no `exp` claim, which JWT libraries would reject during the app's grace period. */
export async function signLicence(
  { deviceId, licence, readAt }: LicenceSnapshot,
  signingKey: KeyObject,
): Promise<LicenceResponse> {
  const claims = { deviceId, ...licence, iat: readAt.getTime() / 1000 };
  const token = await new CompactSign(Buffer.from(JSON.stringify(claims)))
    .setProtectedHeader({ alg: 'EdDSA' })
    .sign(signingKey);
  return { token, ...licence };
}
