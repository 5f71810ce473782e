import { generateKeyPairSync } from 'node:crypto';

const { privateKey, publicKey } = generateKeyPairSync('ed25519');

console.log("Private key, for the server's LICENCE_SIGNING_KEY. Keep it secret and back it up:");
console.log(privateKey.export({ type: 'pkcs8', format: 'pem' }));
console.log("Public key, for the app's LICENCE_PUBLIC_KEY:");
console.log(publicKey.export({ format: 'jwk' }).x);
