import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isRefusal } from './api-error';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // A collected query also leaves the offline cache, which is bounded by size instead.
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isRefusal(error),
    },
    // The default mode pauses a mutation offline and sends it later, without the user's knowledge.
    mutations: { networkMode: 'always' },
  },
});

const subscribeToAppFocus = (setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
};

/** Makes stale queries refetch when the network returns or the app comes to the foreground. */
export const subscribeToDeviceState = (network) => {
  onlineManager.setEventListener(network.subscribe);
  focusManager.setEventListener(subscribeToAppFocus);
};
