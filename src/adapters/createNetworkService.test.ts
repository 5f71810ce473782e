import { addEventListener, type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkService } from './createNetworkService';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));

const ONLINE = { isConnected: true, isInternetReachable: true };
const UNKNOWN = { isConnected: null, isInternetReachable: null };
const LOGIN_PAGE = { isConnected: true, isInternetReachable: false };
const DISCONNECTED = { isConnected: false, isInternetReachable: false };

test.each([
  ['treats an unknown state as online', [UNKNOWN], [true]],
  ['treats a network without internet access as offline', [LOGIN_PAGE], [false]],
  ['reports only changes', [ONLINE, ONLINE, DISCONNECTED, ONLINE], [true, false, true]],
])('%s', (_name, states, expected) => {
  jest.mocked(addEventListener).mockImplementation(listener => {
    states.forEach(state => listener(state as NetInfoState));
    return jest.fn();
  });
  const reported: boolean[] = [];

  createNetworkService().onConnectivityChange(isOnline => reported.push(isOnline));

  expect(reported).toEqual(expected);
});
