import {
  getFakePurchaseExpiryMs,
  parseFakePurchaseToken,
} from '../../server/dev/fakePurchaseToken';
import type {
  KeyRefusal,
  KeyRequest,
  PurchaseRefusal,
  PurchaseRequest,
  TrialRefusal,
  TrialRequest,
} from '../../src/api/apiTypes';
import { normalizeKey } from '../../src/domain/licence/licenceKey';
import { DAY_MS } from '../../src/domain/time';
import type { BackendState, Grant } from './BackendState';

// Each exported function adds a grant and returns `null`, or returns the reason for its refusal.

const E164_MOBILE_PATTERNS = [/^\+9627[789]\d{7}$/, /^\+9665\d{8}$/];

function addGrant({ grants }: BackendState, grant: Omit<Grant, 'revocationTime'>): null {
  grants.push({ ...grant, revocationTime: null });
  return null;
}

function listUnrevokedGrants({ grants }: BackendState): Grant[] {
  return grants.filter(grant => grant.revocationTime === null);
}

export function grantTrial(
  state: BackendState,
  { phone, deviceId }: TrialRequest,
  time: number,
): TrialRefusal | null {
  const trials = state.grants.filter(grant => grant.kind === 'trial');
  if (!E164_MOBILE_PATTERNS.some(pattern => pattern.test(phone))) return 'invalid_number';
  if (trials.some(trial => trial.credential === phone)) return 'number_used';
  if (trials.some(trial => trial.deviceId === deviceId)) return 'device_used';
  return addGrant(state, { kind: 'trial', credential: phone, deviceId, expiryTime: time + DAY_MS });
}

export function grantKey(
  state: BackendState,
  { key, deviceId }: KeyRequest,
  time: number,
): KeyRefusal | null {
  const credential = normalizeKey(key);
  const issuedKey = state.keys.find(candidate => candidate.key === credential);
  if (!issuedKey) return 'unknown';
  if (issuedKey.isRevoked) return 'revoked';

  const grants = listUnrevokedGrants(state);
  const activation = grants.find(grant => grant.credential === credential);
  if (activation) return activation.deviceId === deviceId ? null : 'used_elsewhere';

  const earlierExpiryTimes = grants
    .filter(grant => grant.deviceId === deviceId && grant.kind !== 'subscription')
    .map(grant => grant.expiryTime);
  const expiryTime = Math.max(time, ...earlierExpiryTimes) + issuedKey.durationDays * DAY_MS;
  return addGrant(state, { kind: 'key', credential, deviceId, expiryTime });
}

export function grantSubscription(
  state: BackendState,
  { purchaseToken: credential, deviceId }: PurchaseRequest,
  time: number,
): PurchaseRefusal | null {
  const purchase = parseFakePurchaseToken(credential);
  if (!purchase) return 'invalid_purchase';
  if (purchase.state === 'pending') return 'payment_pending';
  const expiryTime = getFakePurchaseExpiryMs(purchase);
  if (purchase.state === 'expired' || expiryTime <= time) return 'subscription_inactive';

  const previousGrant = listUnrevokedGrants(state).find(grant => grant.credential === credential);
  if (previousGrant?.deviceId === deviceId) return null;
  if (previousGrant) previousGrant.revocationTime = time;
  return addGrant(state, { kind: 'subscription', credential, deviceId, expiryTime });
}
