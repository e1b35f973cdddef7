import NetInfo from '@react-native-community/netinfo';

import { serverUrl } from './serverUrl';

// Left alone, netinfo would probe a third party's address.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/api/v1/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok,
});

export const watchConnection = (report) =>
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
