import { jwtVerify } from 'jose';
import { expect } from 'vitest';
import { runEntry } from '../dev/childProcesses.js';
import { test } from '../test/fixtures.js';
import { startTestProcess } from '../test/startTestProcess.js';
import { licenceResponseSchema } from './api/schemas.js';

const { stdout: keyPairText } = await runEntry('src/commands/generateSigningKey.ts', [], {});
const privateKeyPem = /-----BEGIN.+KEY-----/s.exec(keyPairText)?.[0];
const publicKey = /^[\w-]{43}$/m.exec(keyPairText)?.[0];

function startProductionEntry(databaseUrl: string) {
  return startTestProcess('src/main.ts', [], {
    DATABASE_URL: databaseUrl,
    LICENCE_SIGNING_KEY: privateKeyPem,
  });
}

test('tokens verify with the public key from generate:signing-key', async ({
  migratedDatabase,
}) => {
  const server = await startProductionEntry(migratedDatabase.url);

  const { token } = licenceResponseSchema.parse((await server.getLicence()).body);

  const { payload } = await jwtVerify(token, { kty: 'OKP', crv: 'Ed25519', x: publicKey });
  expect(payload).toMatchObject({ kind: 'none' });
});

test('purchases get 503 without Google Play credentials', async ({ migratedDatabase }) => {
  const server = await startProductionEntry(migratedDatabase.url);

  const response = await server.verifyPurchase(`fake.active.monthly.${Date.now()}.nonce`);

  expect(response.status).toBe(503);
});

test.for(['SIGTERM', 'SIGINT'] as const)(
  '%s ends the process with exit code 0',
  async (signal, { migratedDatabase }) => {
    const server = await startProductionEntry(migratedDatabase.url);
    await server.getHealth();

    expect(await server.stop(signal)).toBe(0);
  },
);

test('missing configuration stops the start and is listed', async () => {
  const { exitCode, stderr } = await runEntry('src/main.ts', [], {});

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(
    /^Invalid configuration:\n {2}DATABASE_URL: .+\n {2}LICENCE_SIGNING_KEY: .+\n$/,
  );
});
