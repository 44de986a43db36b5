import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

export const subscribeToClock = (listener) => {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
};

const getRemainingSeconds = (timestamp) =>
  Math.max(0, Math.ceil((Date.parse(timestamp) - Date.now()) / 1000));

/** Returns the whole seconds until the ISO `timestamp`, and 0 once it has passed. */
export const useCountdown = (timestamp) =>
  useSyncExternalStore(subscribeToClock, () => getRemainingSeconds(timestamp));
