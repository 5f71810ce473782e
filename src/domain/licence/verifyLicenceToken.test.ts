import { base64urlnopad, utf8 } from '@scure/base';
import { devConfig } from '../../../dev/devConfig';
import { signLicenceToken } from '../../../dev/signLicenceToken';
import { verifyLicenceToken, type LicenceClaims } from './verifyLicenceToken';

const CLAIMS: LicenceClaims = {
  deviceId: 'device-1',
  kind: 'key',
  state: 'active',
  expiresAt: '2027-02-08T09:00:00.000Z',
  iat: 1799485200.123,
};
const TOKEN = signLicenceToken(CLAIMS);
const [HEADER, PAYLOAD, SIGNATURE] = TOKEN.split('.');

function encodeSegment(value: object) {
  return base64urlnopad.encode(utf8.decode(JSON.stringify(value)));
}

function verifyToken(token: string) {
  return verifyLicenceToken(token, devConfig.licencePublicKey, 'device-1');
}

test('returns the claims of a token signed for this device', () => {
  expect(verifyToken(TOKEN)).toEqual(CLAIMS);
});

test.each([
  ['another signing key', signLicenceToken(CLAIMS, base64urlnopad.encode(new Uint8Array(32)))],
  ['another device', signLicenceToken({ ...CLAIMS, deviceId: 'device-2' })],
  [
    'an edited expiry',
    [HEADER, encodeSegment({ ...CLAIMS, expiresAt: '2099-01-01T00:00:00Z' }), SIGNATURE].join('.'),
  ],
  ['the algorithm none', [encodeSegment({ alg: 'none' }), PAYLOAD, ''].join('.')],
  ['an extra segment', `${TOKEN}.extra`],
  ['a truncated signature', TOKEN.slice(0, -4)],
  ['a malformed claim', signLicenceToken({ ...CLAIMS, expiresAt: 'tomorrow' })],
  ['no content', ''],
])('rejects a token with %s', (_description, token) => {
  expect(verifyToken(token)).toBeNull();
});
