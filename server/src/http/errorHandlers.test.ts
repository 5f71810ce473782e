import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { DEVICE_ID as deviceId, PHONE as phone } from '../../test/createApiClient.js';
import { test } from '../../test/fixtures.js';

const PURCHASE = { purchaseToken: 'token', productId: 'monthly', deviceId };

test.for([
  { path: '/trial', body: { deviceId }, field: 'phone' },
  { path: '/trial', body: { phone: 962790000001, deviceId }, field: 'phone' },
  { path: '/trial', body: { phone, deviceId: 'not-a-uuid' }, field: 'deviceId' },
  { path: '/trial', body: { phone, deviceId, fare: 3 }, field: 'fare' },
  { path: '/keys/activate', body: { key: '', deviceId }, field: 'key' },
  { path: '/keys/activate', body: { key: ['A'], deviceId }, field: 'key' },
  { path: '/keys/activate', body: { key: 'A', deviceId: null }, field: 'deviceId' },
  { path: '/purchases/verify', body: { ...PURCHASE, productId: 'yearly' }, field: 'productId' },
])('$path gives a 400 that names $field for $body', async ({ path, body, field }, { api }) => {
  const response = await api.http.post(path).send(body);

  expect(response).toMatchObject({ status: 400, body: { error: 'invalid_request', field } });
});

test.for(['', '..', 'with space', 'nul\u0000'])(
  'the purchase token %j gives a 400',
  async (purchaseToken, { api }) => {
    const response = await api.verifyPurchase(purchaseToken);

    expect(response).toMatchObject({ status: 400, body: { field: 'purchaseToken' } });
  },
);

test.for([{}, { 'X-Device-Id': 'not-a-uuid' }])(
  '/licence with the headers %j gives a 400 that names X-Device-Id',
  async (headers, { api }) => {
    const response = await api.http.get('/licence').set(headers);

    expect(response).toMatchObject({
      status: 400,
      body: { field: 'X-Device-Id', message: 'X-Device-Id: Expected a UUID' },
    });
  },
);

test.for([
  { text: '{"phone":', headers: {} },
  { text: 'null', headers: {} },
  { text: '[]', headers: {} },
  { text: '{}', headers: { 'Content-Type': 'text/plain' } },
  { text: '{}', headers: { 'Content-Type': 'application/json; charset=latin1' } },
  { text: '{}', headers: { 'Content-Encoding': 'gzip' } },
])(
  'the body $text with $headers gives a 400 that names body',
  async ({ text, headers }, { api }) => {
    const response = await api.http.post('/trial').type('json').set(headers).send(text);

    expect(response).toMatchObject({ status: 400, body: { field: 'body' } });
  },
);

test.for([
  { byteCount: 16_384, status: 200 },
  { byteCount: 16_385, status: 413 },
])('a body of $byteCount bytes gives $status', async ({ byteCount, status }, { api }) => {
  const text = JSON.stringify({ phone, deviceId }).padEnd(byteCount);

  const response = await api.http.post('/trial').type('json').send(text);

  expect(response.status).toBe(status);
});

test('the body limit applies after decompression', async ({ api }) => {
  const response = await fetch(`${api.url}/trial`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: gzipSync('{}'.padEnd(100_000)),
  });

  expect(await response.json()).toEqual({
    error: 'body_too_large',
    message: 'body: Exceeds 16384 bytes',
  });
});

test('an unknown route gives a JSON 404', async ({ api }) => {
  const response = await api.http.get('/missing');

  expect(response).toMatchObject({ status: 404, body: { error: 'not_found' } });
});

test('a faulty query gives a 500 without details', async ({
  startInstance,
  unmigratedDatabase,
}) => {
  const api = await startInstance({ databaseUrl: unmigratedDatabase.url });

  const response = await api.getLicence();

  expect(response).toMatchObject({
    status: 500,
    text: '{"error":"internal_error","message":"Unexpected server error"}',
  });
});
