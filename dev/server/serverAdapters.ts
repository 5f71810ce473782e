import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { Clock } from '../../src/services/Clock';
import { toAxiosResponse, toHttpRequest } from './httpMessages';
import { purchaseSchema, type InMemoryServer } from './InMemoryServer';

export function createInMemoryAdapter(server: InMemoryServer, clock: Clock): AxiosAdapter {
  return async config => {
    const response = server.handleRequest(toHttpRequest(config));
    if (server.mode !== 'slow') return toAxiosResponse(response, config);

    const { timeout = 0 } = config;
    await new Promise<void>(resolve => clock.scheduleTimeout(resolve, timeout));
    throw new AxiosError(`No response within timeout=${timeout}`, AxiosError.ECONNABORTED, config);
  };
}

/**
 * Sends requests to the real server's dev entry. That process cannot reach the fake store, so its
 * acceptance of a purchase is passed on as the acknowledgement.
 */
export function createRealServerAdapter(
  acknowledgePurchase: (purchaseToken: string) => void,
): AxiosAdapter {
  return async config => {
    const { route, body } = toHttpRequest(config);
    // Node has no XMLHttpRequest.
    const response = await axios.getAdapter(['xhr', 'fetch'])(config);
    if (route === 'POST /purchases/verify' && response.status === 200) {
      acknowledgePurchase(purchaseSchema.parse(body).purchaseToken);
    }
    return response;
  };
}
