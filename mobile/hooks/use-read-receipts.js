import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsAppLocked } from './use-is-app-locked';
import { sendFrame } from '../services/chat-socket';
import { useChatStore } from '../stores/chat-store';
import { hasGap } from '../utils/message-history';

const subscribeToForeground = (listener) => focusManager.subscribe(listener);
const getIsInForeground = () => focusManager.isFocused();

const useIsScreenVisible = () => {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToForeground, getIsInForeground);
  const isAppLocked = useIsAppLocked();
  return isFocused && isInForeground && !isAppLocked;
};

/** Reports the other user's messages in `history` as read, while the user can see the chat. */
export const useReadReceipts = ({ id: connectionId, otherUser }, history) => {
  const isScreenVisible = useIsScreenVisible();
  const isSocketReady = useChatStore((state) => state.isSocketReady);
  const sequenceNumber = history.findLast(
    ({ senderId, readAt }) => senderId === otherUser.id && !readAt,
  )?.sequenceNumber;
  // A receipt covers all earlier messages, which would include those in a gap.
  const canSendReceipt = isScreenVisible && isSocketReady && !hasGap(history);

  useEffect(() => {
    if (canSendReceipt && sequenceNumber) sendFrame({ type: 'read', connectionId, sequenceNumber });
  }, [canSendReceipt, connectionId, sequenceNumber]);
};
