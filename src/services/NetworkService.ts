import type { AxiosAdapter } from 'axios';
import type { Unsubscribe } from './Unsubscribe';

export interface NetworkService {
  /** The transport of the API client. `xhr` times out natively, so it works in the background. */
  readonly httpAdapter: 'xhr' | AxiosAdapter;
  /** Reports the current state after subscription, then each change. */
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
