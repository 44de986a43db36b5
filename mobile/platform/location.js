import * as Location from 'expo-location';

import { trackSystemPrompt } from './system-prompt';

const POSITION_TIMEOUT_MS = 15_000;
const POSITION_OPTIONS = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };

// getCurrentPositionAsync has no timeout option and can wait indefinitely indoors.
const getPosition = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync(POSITION_OPTIONS)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

const getCurrentCoordinates = async () => {
  const { granted } = await trackSystemPrompt(Location.requestForegroundPermissionsAsync);
  if (!granted) return { status: 'denied' };
  try {
    if (!(await Location.hasServicesEnabledAsync())) {
      // Android offers to turn location on; on iOS this does nothing and getPosition rejects.
      await trackSystemPrompt(Location.enableNetworkProviderAsync);
    }
    const { coords } = await getPosition();
    return { status: 'located', coordinates: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
};

export const location = { getCurrentCoordinates };
