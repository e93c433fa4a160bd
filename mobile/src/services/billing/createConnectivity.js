import {
  addEventListener,
  configure,
  fetch as fetchNetworkState,
} from '@react-native-community/netinfo';

export function createConnectivity() {
  // By default netinfo polls a third party's URL on iOS, starting with its first use.
  configure({ reachabilityShouldRun: () => false });

  return {
    /** An unknown state (`isConnected === null`) is not offline, so the request is attempted. */
    isOffline: async () => (await fetchNetworkState()).isConnected === false,

    /** Calls `onReconnect` when a lost connection returns. Returns the unsubscribe function. */
    addReconnectListener(onReconnect) {
      let wasConnected = true;
      return addEventListener(({ isConnected }) => {
        if (isConnected && !wasConnected) {
          onReconnect();
        }
        wasConnected = isConnected;
      });
    },
  };
}
