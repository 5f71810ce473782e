import { expect } from 'vitest';
import { PURCHASE_TOKEN } from '../test/createApiClient.js';
import { test } from '../test/fixtures.js';

test('a request in progress completes during shutdown', async ({ api, googlePlay }) => {
  googlePlay.addPurchase(PURCHASE_TOKEN);
  const shutdown = googlePlay.pauseNextCall('get').then(resumeCall => {
    const stopResult = api.stop();
    resumeCall();
    return stopResult;
  });

  const [response] = await Promise.all([api.verifyPurchase(), shutdown]);

  expect(response.body).toMatchObject({ kind: 'subscription', state: 'active' });
});

test('a port that is in use is reported by name', async ({ api, startInstance }) => {
  const port = Number(new URL(api.url).port);

  await expect(startInstance({ port })).rejects.toThrow(
    `Cannot listen on HOST=127.0.0.1 PORT=${port}`,
  );
});
