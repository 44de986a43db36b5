import { act } from '@testing-library/react-native';

import { useNotificationTaps } from '../../hooks/use-notification-taps';
import { navigationRef } from '../../navigation/navigation-ref';
import { getCurrentRoute, renderScreen } from '../support/render-screen';

const CHAT_ROUTE = { name: 'Chat', params: { connectionId: 'record-id' } };

const TapsScreen = () => {
  useNotificationTaps();
  return null;
};

const renderTaps = async () => {
  const { platform } = await renderScreen(TapsScreen);
  const [listener] = platform.push.subscribeToTaps.mock.lastCall;
  return (data) => act(async () => listener(data));
};

it.each([
  [
    'connection_requested',
    { name: 'Tabs', params: { screen: 'Connections', params: { view: 'incoming' } } },
  ],
  ['connection_accepted', CHAT_ROUTE],
  ['message_received', CHAT_ROUTE],
  ['verification_decided', { name: 'Verification' }],
  ['unknown_type', { name: 'Subject' }],
])('opens the screen of a %s push', async (type, expectedRoute) => {
  const tapPush = await renderTaps();

  await tapPush({ type, id: 'record-id' });

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

it('does not open the current chat a second time', async () => {
  const tapPush = await renderTaps();
  await tapPush({ type: 'message_received', id: 'record-id' });
  const { key } = navigationRef.getCurrentRoute();

  await tapPush({ type: 'message_received', id: 'record-id' });

  expect(navigationRef.getCurrentRoute().key).toBe(key);
});
