import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './use-paged-query';
import {
  applyActionResponse,
  findListedConnection,
  getConnectionListQueryKey,
  getConnectionQueryKey,
  getConnectionQueryOptions,
  refreshDependentQueries,
} from '../services/connection-cache';
import {
  fetchConnections,
  postConnectionAction,
  requestConnection,
} from '../services/connection-service';
import { refreshQueries } from '../services/query-cache';

export const useConnections = (view) =>
  usePagedQuery({
    queryKey: getConnectionListQueryKey(view),
    fetchPage: (cursor) => fetchConnections({ view, cursor }),
    // The list stays mounted below an open chat, where each message would download it again.
    subscribed: useIsFocused(),
  });

export const useConnection = (connectionId) =>
  useQuery({
    ...getConnectionQueryOptions(connectionId),
    placeholderData: () => findListedConnection(connectionId),
  });

/** Stays pending until the lists and buttons show the result. A refusal means they were stale. */
const useConnectionMutation = ({ onSuccess, ...options }) =>
  useMutation({
    ...options,
    onSuccess: (connection) => {
      applyActionResponse(connection);
      onSuccess?.(connection);
    },
    onSettled: (connection, error) => (connection || error.status) && refreshDependentQueries(),
  });

export const useRequestConnection = (callbacks) =>
  useConnectionMutation({ mutationFn: requestConnection, ...callbacks });

/** Unlike the callbacks of `mutate`, these also run when the change has unmounted the caller. */
export const useConnectionAction = (connectionId, action, { onSuccess, onError } = {}) =>
  useConnectionMutation({
    mutationFn: () => postConnectionAction(connectionId, action),
    onSuccess,
    onError: (error) => {
      refreshQueries(getConnectionQueryKey(connectionId));
      onError?.(error);
    },
  });
