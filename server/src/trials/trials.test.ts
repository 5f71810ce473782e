import { expect } from 'vitest';
import { DEVICE_ID, OTHER_DEVICE_ID, OTHER_PHONE, PHONE } from '../../test/createApiClient.js';
import { test } from '../../test/fixtures.js';

test.for(['+962770000001', '+962780000001', '+962790000001', '+966500000001'])(
  'grants 24 hours to %s',
  async (phone, { api }) => {
    const response = await api.startTrial(phone);

    expect(response).toMatchObject({
      status: 200,
      body: { kind: 'trial', state: 'active', expiresAt: '2030-01-02T00:00:00.000Z' },
    });
  },
);

test.for([
  '',
  '0790000001',
  '+9620790000001',
  '+962760000001',
  '+96279000000',
  '+9627900000011',
  '+962790000001\n',
  '+966400000001',
  '+971500000001',
])('refuses %j as invalid_number', async (phone, { api }) => {
  const response = await api.startTrial(phone);

  expect(response).toMatchObject({ status: 422, body: { reason: 'invalid_number' } });
});

test.for([
  { phone: PHONE, deviceId: OTHER_DEVICE_ID, reason: 'number_used' },
  { phone: PHONE, deviceId: DEVICE_ID, reason: 'number_used' },
  { phone: OTHER_PHONE, deviceId: DEVICE_ID, reason: 'device_used' },
  { phone: OTHER_PHONE, deviceId: DEVICE_ID.toUpperCase(), reason: 'device_used' },
  { phone: '123', deviceId: DEVICE_ID, reason: 'invalid_number' },
])(
  'refuses a second trial for $phone on $deviceId as $reason',
  async ({ phone, deviceId, reason }, { api }) => {
    await api.startTrial(PHONE, DEVICE_ID);

    const response = await api.startTrial(phone, deviceId);

    expect(response.body).toEqual({ reason });
  },
);

test('a refusal does not use up the number', async ({ api }) => {
  await api.startTrial(PHONE, DEVICE_ID);
  await api.startTrial(OTHER_PHONE, DEVICE_ID);

  const response = await api.startTrial(OTHER_PHONE, OTHER_DEVICE_ID);

  expect(response.body).toMatchObject({ state: 'active' });
});

test.for([
  { time: '2030-01-01T23:59:59.999Z', state: 'active' },
  { time: '2030-01-02T00:00:00.000Z', state: 'expired' },
])('the trial is $state at $time', async ({ time, state }, { api, clock }) => {
  await api.startTrial();
  clock.setTime(time);

  const response = await api.getLicence();

  expect(response.body).toMatchObject({ kind: 'trial', state });
});
