import NetInfo from '@react-native-community/netinfo';

export const createNetwork = (apiUrl) => {
  // By default NetInfo polls a Google address, or trusts Android's own check of one.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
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
