import { waitFor } from '@testing-library/react-native';

import NotificationPrompt from '../../components/notifications/notification-prompt';
import { usePushRegistration } from '../../hooks/use-push-registration';
import { queryClient } from '../../services/query-client';
import { advanceTime } from '../support/clock';
import { createFakePlatform } from '../support/fake-platform';
import { getButton } from '../support/interactions';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { renderScreen, setOnline } from '../support/render-screen';

const DEVICE_TOKEN = { token: 'device-token', platform: 'android' };

const getSentTokens = () => getRequestBodies('put', '/me/device-token');

const RegistrationScreen = () => {
  usePushRegistration();
  return <NotificationPrompt />;
};

const renderRegistration = async ({ status = 'granted', deviceToken = DEVICE_TOKEN } = {}) => {
  const platform = createFakePlatform();
  platform.push.getPermission.mockResolvedValue({ status, canAskAgain: true });
  platform.push.getDeviceToken.mockResolvedValue(deviceToken);
  mockApi.onPut('/me/device-token').reply(204);
  const rendered = await renderScreen(RegistrationScreen, { platform });
  await advanceTime(0);
  return rendered;
};

it('sends the device token when the permission is granted', async () => {
  await renderRegistration();

  await waitFor(() => expect(getSentTokens()).toEqual([DEVICE_TOKEN]));
});

it('sends the device token as soon as the user allows notifications', async () => {
  const { user } = await renderRegistration({ status: 'undetermined' });

  await user.press(getButton('Turn on'));

  await waitFor(() => expect(getSentTokens()).toEqual([DEVICE_TOKEN]));
});

it.each([
  ['the permission', { status: 'denied' }],
  ['a device token', { deviceToken: null }],
])('sends nothing without %s', async (_, options) => {
  await renderRegistration(options);

  expect(getSentTokens()).toEqual([]);
});

it('shows no system prompt for a cached permission that was revoked', async () => {
  queryClient.setQueryData(['push-permission'], 'granted');

  const { platform } = await renderRegistration({ status: 'denied' });

  expect(platform.push.requestPermission).not.toHaveBeenCalled();
});

it('repeats a failed registration on reconnect', async () => {
  mockApi.onPut('/me/device-token').networkErrorOnce();
  await renderRegistration();

  await setOnline(false);
  await setOnline(true);

  await waitFor(() => expect(getSentTokens()).toHaveLength(2));
});
