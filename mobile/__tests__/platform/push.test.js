import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { push } from '../../platform/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const DATA = { type: 'message', id: 'connection-id' };
const FCM_REQUEST = { trigger: { type: 'push' }, content: { data: DATA } };
const APNS_REQUEST = { trigger: { type: 'push', payload: DATA }, content: { data: null } };

it('creates a named channel on Android only', async () => {
  await push.requestPermission({ channelName: 'ማሳወቂያዎች' });

  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ android: [['default', { name: 'ማሳወቂያዎች' }]], ios: [] }),
  );
});

it('returns a denied permission', async () => {
  const permission = { status: 'denied', canAskAgain: false };
  Notifications.requestPermissionsAsync.mockResolvedValue(permission);

  expect(await push.requestPermission({ channelName: 'Notifications' })).toEqual(permission);
});

it('returns the native device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'device-token' });

  expect(await push.getDeviceToken()).toEqual({ token: 'device-token', platform: 'ios' });
});

it('returns no token in a build without push credentials', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not initialized'));

  expect(await push.getDeviceToken()).toBeNull();
});

it.each([
  ['FCM', FCM_REQUEST],
  ['APNs', APNS_REQUEST],
])('reports the data of a tapped %s notification', (service, request) => {
  const listener = jest.fn();
  push.subscribeToTaps(listener);

  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({ notification: { request } });

  expect(listener).toHaveBeenCalledWith(DATA);
});

it('consumes the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: FCM_REQUEST },
  });

  push.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(DATA);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
