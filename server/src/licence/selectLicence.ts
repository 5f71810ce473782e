import type { LicenceResponse } from '../api/schemas.js';

export type Licence = Omit<LicenceResponse, 'token'>;

/** One period of access that a device holds or once held. */
export interface Grant {
  kind: Exclude<Licence['kind'], 'none'>;
  expiresAt: Date;
  revokedAt: Date | null;
}

function getState(grant: Grant, now: Date): Licence['state'] {
  if (grant.revokedAt) {
    return 'revoked';
  }
  return grant.expiresAt > now ? 'active' : 'expired';
}

function getEndMs({ expiresAt, revokedAt }: Grant): number {
  return Math.min(expiresAt.getTime(), revokedAt?.getTime() ?? Infinity);
}

/** Selects the active grant that ends last, or else the grant that ended most recently. */
export function selectLicence(grants: Grant[], now: Date): Licence {
  const latestFirst = grants.toSorted((first, second) => getEndMs(second) - getEndMs(first));
  const selected = latestFirst.find(grant => getState(grant, now) === 'active') ?? latestFirst[0];
  if (!selected) {
    return { kind: 'none', state: 'expired', expiresAt: null };
  }
  return {
    kind: selected.kind,
    state: getState(selected, now),
    expiresAt: selected.expiresAt.toISOString(),
  };
}
