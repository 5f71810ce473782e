import supertest from 'supertest';

export const DEVICE_ID = 'a1b2c3d4-0000-5000-8000-000000000001';
export const OTHER_DEVICE_ID = 'b2c3d4e5-0000-5000-8000-000000000002';
export const PHONE = '+962790000001';
export const OTHER_PHONE = '+966500000002';
export const PURCHASE_TOKEN = 'purchase.AO-J1Oy_token';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(url: string) {
  const http = supertest(url);
  return {
    http,
    startTrial: (phone = PHONE, deviceId = DEVICE_ID) =>
      http.post('/trial').send({ phone, deviceId }),
    activateKey: (key: string, deviceId = DEVICE_ID) =>
      http.post('/keys/activate').send({ key, deviceId }),
    verifyPurchase: (purchaseToken = PURCHASE_TOKEN, deviceId = DEVICE_ID) =>
      http.post('/purchases/verify').send({ purchaseToken, productId: 'monthly', deviceId }),
    getLicence: (deviceId = DEVICE_ID) => http.get('/licence').set('X-Device-Id', deviceId),
    getHealth: () => http.get('/health'),
  };
}
