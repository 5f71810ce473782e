import { sign, type KeyObject } from 'node:crypto';
import type { LicenceResponse } from '../api/schemas.js';
import type { Licence } from './selectLicence.js';

export interface LicenceSnapshot {
  deviceId: string;
  licence: Licence;
  /** Taken before the grants are read, so a slow response never outranks one with newer data. */
  readAt: Date;
}

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/**
 * Signs a compact JWT with `crypto.sign`, which takes under half the CPU time of WebCrypto.
 * There is no `exp` claim, which JWT libraries would reject during the app's grace period.
 */
export function signLicence(
  { deviceId, licence, readAt }: LicenceSnapshot,
  signingKey: KeyObject,
): LicenceResponse {
  const claims = { deviceId, ...licence, iat: readAt.getTime() / 1000 };
  const signingInput = `${encodeSegment({ alg: 'EdDSA' })}.${encodeSegment(claims)}`;
  const signature = sign(null, Buffer.from(signingInput), signingKey).toString('base64url');
  return { token: `${signingInput}.${signature}`, ...licence };
}
