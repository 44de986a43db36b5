import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import {
  getMessagesQueryKey,
  loadEarlierMessages,
  loadHistory,
  trimHistory,
} from '../services/message-cache';
import { useOutboxStore } from '../stores/outbox-store';

/** `data` is a history, as utils/message-history.js defines it. */
export const useMessageHistory = (connectionId) => {
  useEffect(() => () => trimHistory(connectionId), [connectionId]);

  return useQuery({
    queryKey: getMessagesQueryKey(connectionId),
    queryFn: () => loadHistory(connectionId),
    // A live message marks the query as fresh, although earlier messages can be missing.
    staleTime: 0,
  });
};

export const useEarlierMessages = (connectionId) =>
  useMutation({ mutationFn: () => loadEarlierMessages(connectionId) });

export const useOutboxMessages = (connectionId) =>
  useOutboxStore(
    useShallow(({ messages }) =>
      messages.filter((message) => message.connectionId === connectionId),
    ),
  );
