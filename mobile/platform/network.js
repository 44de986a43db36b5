import NetInfo from '@react-native-community/netinfo';

// On a 2G link that an upload saturates, the default of 15 s would report the phone as offline.
const REACHABILITY_TIMEOUT_MS = 30_000;

export const createNetwork = (apiUrl) => {
  // By default NetInfo polls a Google address, or trusts Android's own check of one.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityRequestTimeout: REACHABILITY_TIMEOUT_MS,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  return {
    // Both fields are null until the first check ends, which must not show the Offline bar.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
};
