import { DAY_MS, HOUR_MS } from '../time';
import type { LicenceClaims } from './verifyLicenceToken';

/** How long after `expiresAt` a licence holds while the server has not answered `expired`. */
export const GRACE_PERIOD_MS = DAY_MS;

export type AccessState = 'none' | 'active' | 'ending_soon' | 'grace' | 'expired' | 'revoked';

export interface Access {
  state: AccessState;
  kind: LicenceClaims['kind'];
  /** Whether offers may be accepted. */
  isGranted: boolean;
  expiresAt: string | null;
  /** Until `expiresAt`; negative after it, and 0 without a licence. */
  remainingMs: number;
}

function getState(
  claims: LicenceClaims,
  remainingMs: number,
  isAutoRenewing: boolean,
): AccessState {
  if (claims.state !== 'active') return claims.state;
  if (remainingMs <= -GRACE_PERIOD_MS) return 'expired';
  if (remainingMs <= 0) return 'grace';
  if (claims.kind === 'subscription' && isAutoRenewing) return 'active';
  const warningPeriodMs = claims.kind === 'trial' ? HOUR_MS : DAY_MS;
  return remainingMs <= warningPeriodMs ? 'ending_soon' : 'active';
}

export function getAccess(
  claims: LicenceClaims | null,
  licenceTime: number,
  isAutoRenewing: boolean,
): Access {
  if (!claims?.expiresAt || claims.kind === 'none') {
    return { state: 'none', kind: 'none', isGranted: false, expiresAt: null, remainingMs: 0 };
  }
  const remainingMs = Date.parse(claims.expiresAt) - licenceTime;
  const state = getState(claims, remainingMs, isAutoRenewing);
  const isGranted = state !== 'expired' && state !== 'revoked';
  return { state, kind: claims.kind, isGranted, expiresAt: claims.expiresAt, remainingMs };
}
