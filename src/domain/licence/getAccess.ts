import { DAY_MS, HOUR_MS } from '../time';
import type { LicenceClaims } from './verifyLicenceToken';

/** How long after `expiresAt` a licence holds while the server has not answered `expired`. */
export const GRACE_PERIOD_MS = DAY_MS;

export type AccessState = 'none' | 'active' | 'ending_soon' | 'grace' | 'expired' | 'revoked';

export type GrantKind = Exclude<LicenceClaims['kind'], 'none'>;

/** The access that a current or past licence gives. */
export interface LicensedAccess {
  state: Exclude<AccessState, 'none'>;
  kind: GrantKind;
  /** Whether offers may be accepted. */
  isGranted: boolean;
  expiresAt: string;
  /** Until `expiresAt`, and negative after it. */
  remainingMs: number;
}

const NO_ACCESS = {
  state: 'none',
  kind: 'none',
  isGranted: false,
  expiresAt: null,
  remainingMs: 0,
} as const;

export type Access = LicensedAccess | typeof NO_ACCESS;

function getState(
  claims: LicenceClaims,
  remainingMs: number,
  isAutoRenewing: boolean,
): LicensedAccess['state'] {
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
  if (!claims?.expiresAt || claims.kind === 'none') return NO_ACCESS;
  const remainingMs = Date.parse(claims.expiresAt) - licenceTime;
  const state = getState(claims, remainingMs, isAutoRenewing);
  const isGranted = state !== 'expired' && state !== 'revoked';
  return { state, kind: claims.kind, isGranted, expiresAt: claims.expiresAt, remainingMs };
}
