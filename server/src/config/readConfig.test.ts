import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from './readConfig.js';

function exportPem(key: KeyObject) {
  return key.export({ type: 'pkcs8', format: 'pem' }).toString();
}

const { privateKey } = generateKeyPairSync('ed25519');
const PEM = exportPem(privateKey);
const REQUIRED = {
  DATABASE_URL: 'postgres://user:secret@database/laqta',
  LICENCE_SIGNING_KEY: PEM,
};

function createPlayEnvironment(serviceAccountText: string) {
  const directory = mkdtempSync(join(tmpdir(), 'laqta-config-'));
  onTestFinished(() => {
    rmSync(directory, { recursive: true });
  });
  const path = join(directory, 'serviceAccount.json');
  writeFileSync(path, serviceAccountText);
  return { ...REQUIRED, PLAY_PACKAGE_NAME: 'com.example.laqta', PLAY_SERVICE_ACCOUNT_FILE: path };
}

test.for([{}, { HOST: '', PORT: ' ', PLAY_PACKAGE_NAME: '' }])(
  'the optional variables %j take their defaults',
  variables => {
    expect(readConfig({ ...REQUIRED, ...variables })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      trustProxyHops: 0,
      rateLimitPerMinute: 600,
      googlePlay: null,
    });
  },
);

test.for([
  { name: 'DATABASE_URL', value: undefined },
  { name: 'DATABASE_URL', value: 'mysql://database/laqta' },
  { name: 'LICENCE_SIGNING_KEY', value: undefined },
  { name: 'LICENCE_SIGNING_KEY', value: 'not a key' },
  { name: 'PORT', value: 'http' },
  { name: 'PORT', value: '65536' },
  { name: 'TRUST_PROXY_HOPS', value: 'true' },
  { name: 'RATE_LIMIT_PER_MINUTE', value: '0' },
  { name: 'PLAY_SERVICE_ACCOUNT_FILE', value: 'missing.json' },
])('$name = $value is rejected by name', ({ name, value }) => {
  expect(() => readConfig({ ...REQUIRED, [name]: value })).toThrow(`${name}: expected`);
});

test('a signing key of another algorithm is rejected', () => {
  const LICENCE_SIGNING_KEY = exportPem(generateKeyPairSync('ed448').privateKey);

  expect(() => readConfig({ ...REQUIRED, LICENCE_SIGNING_KEY })).toThrow('expected an Ed25519');
});

test('a signing key with escaped line breaks is accepted', () => {
  const config = readConfig({ ...REQUIRED, LICENCE_SIGNING_KEY: PEM.replaceAll('\n', '\\n') });

  expect(config.signingKey.equals(privateKey)).toBe(true);
});

test('PLAY_PACKAGE_NAME alone is rejected', () => {
  expect(() => readConfig({ ...REQUIRED, PLAY_PACKAGE_NAME: 'com.example.laqta' })).toThrow(
    'PLAY_PACKAGE_NAME: must be set together with PLAY_SERVICE_ACCOUNT_FILE',
  );
});

test('the service account is read from its file', () => {
  const account = { client_email: 'server@example.com', private_key: PEM };

  const config = readConfig(createPlayEnvironment(JSON.stringify(account)));

  expect(config.googlePlay).toEqual({
    packageName: 'com.example.laqta',
    serviceAccount: { email: 'server@example.com', privateKey: PEM },
  });
});

test('the error for a malformed service account file does not quote it', () => {
  expect(() => readConfig(createPlayEnvironment('secret'))).toThrow(
    /^Invalid configuration:\n {2}PLAY_SERVICE_ACCOUNT_FILE: expected the path of a readable JSON file with client_email and private_key$/,
  );
});
