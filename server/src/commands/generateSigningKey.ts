import { exportJWK, exportPKCS8, generateKeyPair } from 'jose';

const { privateKey, publicKey } = await generateKeyPair('Ed25519', { extractable: true });
const privateKeyPem = await exportPKCS8(privateKey);
const publicKeyJwk = await exportJWK(publicKey);

console.log("Private key, for the server's LICENCE_SIGNING_KEY. Keep it secret and back it up:");
console.log(privateKeyPem.trim());
console.log("\nPublic key, for the app's build configuration:");
console.log(publicKeyJwk.x);
