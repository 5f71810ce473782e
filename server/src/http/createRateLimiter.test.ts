import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';

test.for(['startTrial', 'getLicence'] as const)(
  '%s over the limit gives 429 with Retry-After',
  async (call, { startInstance }) => {
    const api = await startInstance({ rateLimitPerMinute: 1 });
    await api[call]();

    const response = await api[call]();

    expect(response).toMatchObject({ status: 429, body: { error: 'rate_limited' } });
    expect(response.get('Retry-After')).toMatch(/^([1-9]|[1-5]\d|60)$/);
  },
);

test('instances share the count of POST requests', async ({ startInstance }) => {
  const firstApi = await startInstance({ rateLimitPerMinute: 1 });
  const secondApi = await startInstance({ rateLimitPerMinute: 1 });
  await firstApi.startTrial();

  expect((await secondApi.activateKey('key')).status).toBe(429);
});

test('POST requests do not count against licence checks', async ({ startInstance }) => {
  const api = await startInstance({ rateLimitPerMinute: 1 });
  await api.startTrial();

  expect((await api.getLicence()).status).toBe(200);
});

test('health checks are not limited', async ({ startInstance }) => {
  const api = await startInstance({ rateLimitPerMinute: 1 });
  await api.getHealth();

  expect((await api.getHealth()).status).toBe(200);
});

test.for([
  { trustProxyHops: 0, first: '192.0.2.1', second: '192.0.2.2', status: 429 },
  { trustProxyHops: 1, first: '192.0.2.1', second: '192.0.2.2', status: 200 },
  { trustProxyHops: 1, first: '192.0.2.1', second: '192.0.2.2, 192.0.2.1', status: 429 },
  { trustProxyHops: 1, first: '::ffff:192.0.2.1', second: '::ffff:192.0.2.2', status: 200 },
  { trustProxyHops: 1, first: '2001:db8:0:1::1', second: '2001:db8:0:1::2', status: 429 },
  { trustProxyHops: 1, first: '2001:db8:0:1::1', second: '2001:db8:0:2::1', status: 200 },
])(
  'behind $trustProxyHops proxies, X-Forwarded-For $second after $first gives $status',
  async ({ trustProxyHops, first, second, status }, { startInstance }) => {
    const api = await startInstance({ rateLimitPerMinute: 1, trustProxyHops });
    await api.getLicence().set('X-Forwarded-For', first);

    const response = await api.getLicence().set('X-Forwarded-For', second);

    expect(response.status).toBe(status);
  },
);
