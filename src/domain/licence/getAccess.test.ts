import { HOUR_MS } from '../time';
import { getAccess } from './getAccess';
import type { LicenceClaims } from './verifyLicenceToken';

const EXPIRES_AT = '2027-02-08T09:00:00.000Z';

function getAccessAt(remainingHours: number, claims: Partial<LicenceClaims>, isRenewing = false) {
  return getAccess(
    {
      deviceId: 'device-1',
      kind: 'key',
      state: 'active',
      expiresAt: EXPIRES_AT,
      iat: 0,
      ...claims,
    },
    Date.parse(EXPIRES_AT) - remainingHours * HOUR_MS,
    isRenewing,
  );
}

test.each([
  ['key', 24.1, 'active', true],
  ['key', 24, 'ending_soon', true],
  ['key', 0, 'grace', true],
  ['key', -23.9, 'grace', true],
  ['key', -24, 'expired', false],
  ['trial', 1.1, 'active', true],
  ['trial', 1, 'ending_soon', true],
  ['subscription', 24, 'ending_soon', true],
] as const)('a %s with %d h left is %s', (kind, remainingHours, state, isGranted) => {
  expect(getAccessAt(remainingHours, { kind })).toMatchObject({ state, isGranted });
});

test('a renewing subscription is never ending soon', () => {
  expect(getAccessAt(0.5, { kind: 'subscription' }, true).state).toBe('active');
});

test('there is no grace once the server has answered expired', () => {
  expect(getAccessAt(-1, { state: 'expired' })).toMatchObject({
    state: 'expired',
    isGranted: false,
  });
});

test('a revoked licence grants nothing before its expiry', () => {
  expect(getAccessAt(99, { state: 'revoked' })).toMatchObject({
    state: 'revoked',
    isGranted: false,
  });
});

test('kind none has no grace', () => {
  expect(getAccessAt(-1, { kind: 'none' })).toMatchObject({ state: 'none', isGranted: false });
});
