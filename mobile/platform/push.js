import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { trackSystemPrompt } from './system-prompt';

// Equal to `defaultChannel` in app.config.js.
const CHANNEL_ID = 'default';

const requestPermission = async ({ channelName }) => {
  // Android 13 and newer show the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return trackSystemPrompt(Notifications.requestPermissionsAsync);
};

/** Resolves to null in Expo Go on Android and in a build without push credentials. */
const getDeviceToken = async () => {
  try {
    const { data, type } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: type };
  } catch {
    return null;
  }
};

/** Calls `listener` with the data of each tapped push, including one that launched the app. */
const subscribeToTaps = (listener) => {
  const handleResponse = ({ notification: { request } }) => {
    Notifications.clearLastNotificationResponse();
    // On iOS, content.data is set only for the payload format of Expo's own push service.
    listener(request.trigger?.payload ?? request.content.data);
  };

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

export const push = {
  getPermission: () => Notifications.getPermissionsAsync(),
  requestPermission,
  getDeviceToken,
  subscribeToTaps,
};
