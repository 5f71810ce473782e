import { addEventListener } from '@react-native-community/netinfo';
import type { NetworkService } from '../services/NetworkService';

export function createNetworkService(): NetworkService {
  return {
    httpAdapter: 'xhr',
    onConnectivityChange(listener) {
      let wasOnline: boolean | null = null;
      // NetInfo also reports changes of signal strength and network type.
      return addEventListener(({ isConnected, isInternetReachable }) => {
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
