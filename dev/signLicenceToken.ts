import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad, utf8 } from '@scure/base';
import devSigningKey from '../server/dev/devSigningKey.json';
import type { LicenceClaims } from '../src/domain/licence/verifyLicenceToken';

function encodeSegment(value: object): string {
  return base64urlnopad.encode(utf8.decode(JSON.stringify(value)));
}

/** Creates the token that the server would, with the development key by default. */
export function signLicenceToken(claims: LicenceClaims, privateKey = devSigningKey.d): string {
  const message = `${encodeSegment({ alg: 'EdDSA' })}.${encodeSegment(claims)}`;
  const signature = ed25519.sign(utf8.decode(message), base64urlnopad.decode(privateKey));
  return `${message}.${base64urlnopad.encode(signature)}`;
}
