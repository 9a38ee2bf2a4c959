import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../services/types';

export function createNetworkService(): NetworkService {
  // By default NetInfo polls a Google URL. Without that check `isInternetReachable` is always
  // false on iOS, so only `isConnected` is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null) listener(isConnected);
      }),
  };
}
