import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { navigationRef } from '../navigation/navigation-ref';
import { usePlatform } from '../platform/platform-context';

const openIncomingRequests = () =>
  navigationRef.dispatch(
    StackActions.popTo('Tabs', { screen: 'Connections', params: { view: 'incoming' } }),
  );

// `navigate` would reuse the screen, and with it the state, of another chat that is open.
const openChat = (connectionId) => {
  const { name, params } = navigationRef.getCurrentRoute();
  if (name === 'Chat' && params.connectionId === connectionId) return;
  navigationRef.dispatch(StackActions.push('Chat', { connectionId }));
};

const HANDLERS_BY_TYPE = {
  connection_requested: openIncomingRequests,
  connection_accepted: openChat,
  message_received: openChat,
  verification_decided: () => navigationRef.navigate('Verification'),
};

/** Opens the screen of a tapped push. A push of an unknown type only opens the app. */
export const useNotificationTaps = () => {
  const { push } = usePlatform();

  useEffect(() => push.subscribeToTaps((data) => HANDLERS_BY_TYPE[data?.type]?.(data.id)), [push]);
};
