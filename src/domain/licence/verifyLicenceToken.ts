import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad, utf8 } from '@scure/base';
import { z } from 'zod';

const claimsSchema = z.object({
  deviceId: z.string(),
  kind: z.enum(['trial', 'subscription', 'key', 'none']),
  state: z.enum(['active', 'expired', 'revoked']),
  expiresAt: z.iso.datetime().nullable(),
  /** The server's time of issue, in seconds with a millisecond fraction. */
  iat: z.number(),
});

export type LicenceClaims = z.infer<typeof claimsSchema>;

/** The claims of an Ed25519 JWT, or `null` unless `publicKey` signed it for `deviceId`. */
export function verifyLicenceToken(
  token: string,
  publicKey: string,
  deviceId: string,
): LicenceClaims | null {
  try {
    const [header = '', payload = '', signature = '', ...extraSegments] = token.split('.');
    const isAuthentic = ed25519.verify(
      base64urlnopad.decode(signature),
      utf8.decode(`${header}.${payload}`),
      base64urlnopad.decode(publicKey),
    );
    if (!isAuthentic || extraSegments.length > 0) return null;
    const claims = claimsSchema.parse(JSON.parse(utf8.encode(base64urlnopad.decode(payload))));
    return claims.deviceId === deviceId ? claims : null;
  } catch {
    // Each decoder throws on malformed input.
    return null;
  }
}
