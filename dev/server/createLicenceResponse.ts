import type { LicenceResponse } from '../../src/api/apiTypes';
import { SECOND_MS, toIsoString } from '../../src/domain/time';
import { signLicenceToken } from '../signLicenceToken';
import type { Grant } from './BackendState';

type Licence = Omit<LicenceResponse, 'token'>;

function getEndTime(grant: Grant): number {
  return Math.min(grant.expiryTime, grant.revocationTime ?? Infinity);
}

function describeGrant(grant: Grant | undefined, time: number): Licence {
  if (!grant) return { kind: 'none', state: 'expired', expiresAt: null };
  const unrevokedState = grant.expiryTime > time ? 'active' : 'expired';
  return {
    kind: grant.kind,
    state: grant.revocationTime === null ? unrevokedState : 'revoked',
    expiresAt: toIsoString(grant.expiryTime),
  };
}

/** Signs the device's grant that ends last. */
export function createLicenceResponse(
  grants: Grant[],
  deviceId: string,
  time: number,
): LicenceResponse {
  const lastGrant = grants
    .filter(grant => grant.deviceId === deviceId)
    .sort((left, right) => getEndTime(left) - getEndTime(right))
    .at(-1);
  const licence = describeGrant(lastGrant, time);
  return { token: signLicenceToken({ deviceId, ...licence, iat: time / SECOND_MS }), ...licence };
}
