import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { SECOND_MS } from '../domain/time';
import type { Services } from '../services/Services';
import type {
  KeyRefusal,
  KeyRequest,
  PurchaseRefusal,
  PurchaseRequest,
  TrialRefusal,
  TrialRequest,
} from './apiTypes';
import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const TRIAL_REFUSALS: TrialRefusal[] = ['invalid_number', 'number_used', 'device_used'];
const KEY_REFUSALS: KeyRefusal[] = ['unknown', 'used_elsewhere', 'revoked'];
const PURCHASE_REFUSALS: PurchaseRefusal[] = [
  'invalid_purchase',
  'payment_pending',
  'subscription_inactive',
];

/** The response's other fields are unsigned, so the app reads them from the token. */
const successSchema = z.object({ token: z.string() });
const refusalSchema = z.object({ reason: z.string() });

/** `unreachable`: no response, a server error, or a response that is not the server's. */
export type RequestFailure = 'rate_limited' | 'unreachable';

export type ApiResult<Refusal> = { token: string } | { failure: Refusal | RequestFailure };

/** No method rejects for a failed request. */
export interface LicenceApi {
  getLicence(): Promise<ApiResult<never>>;
  startTrial(phone: string): Promise<ApiResult<TrialRefusal>>;
  activateKey(key: string): Promise<ApiResult<KeyRefusal>>;
  verifyPurchase(purchase: Omit<PurchaseRequest, 'deviceId'>): Promise<ApiResult<PurchaseRefusal>>;
}

function parseResponse<Refusal>(
  status: number,
  body: unknown,
  refusals: Refusal[],
): ApiResult<Refusal> {
  if (status === 200) return successSchema.safeParse(body).data ?? { failure: 'unreachable' };
  if (status === 429) return { failure: 'rate_limited' };
  const reason = refusalSchema.safeParse(body).data?.reason;
  return { failure: refusals.find(refusal => refusal === reason) ?? 'unreachable' };
}

export function createLicenceApi({ device, network }: Services, serverUrl: string): LicenceApi {
  const client = axios.create({
    baseURL: serverUrl,
    adapter: network.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { 'X-App-Version': device.getAppVersion() },
    validateStatus: () => true,
  });

  async function sendRequest<Refusal>(
    request: AxiosRequestConfig & { url: keyof paths },
    refusals: Refusal[],
  ): Promise<ApiResult<Refusal>> {
    try {
      const { status, data } = await client.request<unknown>(request);
      return parseResponse(status, data, refusals);
    } catch (error) {
      if (axios.isAxiosError(error)) return { failure: 'unreachable' };
      throw error;
    }
  }

  return {
    getLicence() {
      const headers = { 'X-Device-Id': device.getDeviceId() };
      return sendRequest({ method: 'GET', url: '/licence', headers }, []);
    },
    startTrial(phone) {
      const data: TrialRequest = { phone, deviceId: device.getDeviceId() };
      return sendRequest({ method: 'POST', url: '/trial', data }, TRIAL_REFUSALS);
    },
    activateKey(key) {
      const data: KeyRequest = { key, deviceId: device.getDeviceId() };
      return sendRequest({ method: 'POST', url: '/keys/activate', data }, KEY_REFUSALS);
    },
    verifyPurchase({ purchaseToken, productId }) {
      const data: PurchaseRequest = { purchaseToken, productId, deviceId: device.getDeviceId() };
      return sendRequest({ method: 'POST', url: '/purchases/verify', data }, PURCHASE_REFUSALS);
    },
  };
}
