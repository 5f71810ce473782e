import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { DEVICE_ID, PHONE, PURCHASE_TOKEN } from '../../test/createApiClient.js';
import { test } from '../../test/fixtures.js';
import { insertKnownKey, KNOWN_KEY } from '../../test/insertKnownKey.js';
import { runWithDatabase } from '../database/createDatabase.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { serializeError } from './serializeError.js';

const JWT_PREFIX = 'eyJ';
const SECRETS = [PHONE.slice(1), DEVICE_ID, PURCHASE_TOKEN, KNOWN_KEY.slice(0, 4), JWT_PREFIX];

function findSecrets(logLines: string[]) {
  return SECRETS.filter(secret => logLines.some(line => line.includes(secret)));
}

function findEntries(logLines: string[], message: string) {
  return logLines
    .map(line => JSON.parse(line) as { msg: string })
    .filter(entry => entry.msg === message);
}

test('a request is logged with its route, status and app version', async ({ api, logLines }) => {
  await api.getLicence().set('X-App-Version', '1.2.3');

  expect(findEntries(logLines, 'request completed')).toMatchObject([
    { method: 'GET', path: '/licence', status: 200, appVersion: '1.2.3' },
  ]);
});

test('successful requests log no secret', async ({ api, database, googlePlay, logLines }) => {
  await insertKnownKey(database);
  googlePlay.addPurchase(PURCHASE_TOKEN);

  await Promise.all([
    api.startTrial(),
    api.activateKey(KNOWN_KEY),
    api.verifyPurchase(),
    api.getLicence(),
  ]);

  expect(findEntries(logLines, 'request completed')).toHaveLength(4);
  expect(findSecrets(logLines)).toEqual([]);
});

test('malformed requests log no secret', async ({ api, logLines }) => {
  await Promise.all([
    api.http.post('/trial').type('json').send(`{"phone": ${PHONE}`),
    api.http.get(`/keys/${KNOWN_KEY}`),
    api.http.get(`/licence?deviceId=${DEVICE_ID}`).set('X-App-Version', PHONE),
  ]);

  expect(findEntries(logLines, 'request completed')).toHaveLength(3);
  expect(findSecrets(logLines)).toEqual([]);
});

test('a failed query is logged by its code, without the phone number', async ({
  startInstance,
  unmigratedDatabase,
  logLines,
}) => {
  const databaseUrl = unmigratedDatabase.url;
  await migrateDatabase(databaseUrl);
  await runWithDatabase(databaseUrl, database =>
    database.execute(sql`alter table trial_claims add check (false)`),
  );
  const api = await startInstance({ databaseUrl });

  await api.startTrial();

  expect(findEntries(logLines, 'request failed')).toMatchObject([
    { err: { type: 'DrizzleQueryError', cause: { code: '23514' } } },
  ]);
  expect(findSecrets(logLines)).toEqual([]);
});

test.for([
  { method: 'get', message: 'request failed' },
  { method: 'acknowledge', message: 'purchase acknowledgement failed' },
] as const)(
  "a failure of Google's $method is logged by its status, without the purchase token",
  async ({ method, message }, { api, googlePlay, logLines }) => {
    googlePlay.addPurchase(PURCHASE_TOKEN);
    googlePlay.failureStatuses.set(method, 403);

    await api.verifyPurchase();

    expect(findEntries(logLines, message)).toMatchObject([{ err: { cause: { code: 403 } } }]);
    expect(findSecrets(logLines)).toEqual([]);
  },
);

test('a message that resembles a stack frame is omitted', () => {
  const serializedError = serializeError(new Error(`params:\n    at ${PHONE}`));

  expect(JSON.stringify(serializedError)).not.toContain(PHONE);
});
