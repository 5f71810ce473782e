import { AxiosError, type AxiosAdapter } from 'axios';
import type { NetworkService } from '../../src/services/NetworkService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { toAxiosResponse, toHttpRequest, type HttpRequest } from '../server/httpMessages';
import { Emitter } from './Emitter';

export type ServerKind = 'in_memory' | 'real';

const CAPTIVE_PORTAL_RESPONSE = { status: 200, body: '<html><title>Wi-Fi login</title></html>' };

export class FakeNetworkService implements NetworkService {
  /** Which server receives requests. The real one is at `BuildConfig.serverUrl`. */
  serverKind: ServerKind = 'in_memory';
  isOnline = true;
  /** A Wi-Fi login page answers every request. */
  hasCaptivePortal = false;
  /** Every request that the app attempted. */
  readonly requests: HttpRequest[] = [];
  private readonly connectivityEvents = new Emitter<boolean>();

  constructor(private readonly serverAdapters: Record<ServerKind, AxiosAdapter>) {}

  readonly httpAdapter: AxiosAdapter = async config => {
    this.requests.push(toHttpRequest(config));
    if (!this.isOnline) throw new AxiosError('isOnline=false', AxiosError.ERR_NETWORK, config);
    if (this.hasCaptivePortal) return toAxiosResponse(CAPTIVE_PORTAL_RESPONSE, config);
    return this.serverAdapters[this.serverKind](config);
  };

  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.connectivityEvents.addListener(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityEvents.emit(isOnline);
  }
}
