import type { NetworkService } from '../../src/services/NetworkService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Emitter } from './Emitter';

export class FakeNetworkService implements NetworkService {
  readonly httpAdapter = 'xhr';
  isOnline = true;
  private readonly connectivityEvents = new Emitter<boolean>();

  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.connectivityEvents.addListener(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityEvents.emit(isOnline);
  }
}
