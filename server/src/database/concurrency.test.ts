import type { Response } from 'supertest';
import { expect } from 'vitest';
import { DEVICE_ID, PHONE, PURCHASE_TOKEN, type ApiClient } from '../../test/createApiClient.js';
import { test as baseTest } from '../../test/fixtures.js';

type SendRequest = (instance: ApiClient, index: number) => Promise<Response>;

const test = baseTest.extend<{
  /** Sends all requests at once, alternating between two instances that share one database. */
  sendConcurrently: (requestCount: number, sendRequest: SendRequest) => Promise<Response[]>;
}>({
  sendConcurrently: async ({ api, startInstance }, use) => {
    const secondApi = await startInstance();
    await use((length, sendRequest) =>
      Promise.all(
        Array.from({ length }, (_, index) => sendRequest(index % 2 ? secondApi : api, index)),
      ),
    );
  },
});

function buildDeviceId(index: number) {
  return `00000000-0000-5000-8000-${String(index).padStart(12, '0')}`;
}

/** Counts responses by licence state, refusal reason or error code. */
function countOutcomes(responses: Response[]) {
  const counts: Record<string, number> = {};
  for (const response of responses) {
    const { state, reason, error } = response.body as Record<string, string>;
    const outcome = String(state ?? reason ?? error);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

test('200 requests with one number give one trial', async ({ sendConcurrently }) => {
  const responses = await sendConcurrently(200, (instance, index) =>
    instance.startTrial(PHONE, buildDeviceId(index)),
  );

  expect(countOutcomes(responses)).toEqual({ active: 1, number_used: 199 });
});

test('200 requests from one device give one trial', async ({ sendConcurrently }) => {
  const responses = await sendConcurrently(200, (instance, index) =>
    instance.startTrial(`+96279${String(index).padStart(7, '0')}`, DEVICE_ID),
  );

  expect(countOutcomes(responses)).toEqual({ active: 1, device_used: 199 });
});

test('200 requests with one key give one activation', async ({ sendConcurrently, keys }) => {
  const key = await keys.issueKey();

  const responses = await sendConcurrently(200, (instance, index) =>
    instance.activateKey(key, buildDeviceId(index)),
  );

  expect(countOutcomes(responses)).toEqual({ active: 1, used_elsewhere: 199 });
});

test('20 one-day keys on one device add up to 20 days', async ({ sendConcurrently, keys, api }) => {
  const issuedKeys = (await keys.run('issue', '--days', '1', '--count', '20')).stdout.split('\n');

  await sendConcurrently(20, (instance, index) => instance.activateKey(String(issuedKeys[index])));

  expect((await api.getLicence()).body).toMatchObject({ expiresAt: '2030-01-21T00:00:00.000Z' });
});

test('a purchase that 20 devices verify is active on one', async ({
  sendConcurrently,
  googlePlay,
}) => {
  googlePlay.addPurchase(PURCHASE_TOKEN);

  await sendConcurrently(20, (instance, index) =>
    instance.verifyPurchase(PURCHASE_TOKEN, buildDeviceId(index)),
  );

  const licences = await sendConcurrently(20, (instance, index) =>
    instance.getLicence(buildDeviceId(index)),
  );
  expect(countOutcomes(licences)).toEqual({ active: 1, revoked: 19 });
});
