import { fetchConnection } from './connection-service';
import { refreshQueries, replaceQueryData } from './query-cache';
import { queryClient } from './query-client';
import { QUERY_KEYS } from '../constants/query-keys';
import { getRevision } from '../utils/connection';

// Profiles and posts contain the `connectStatus` of their Connect button.
const DEPENDENT_QUERY_KEYS = [
  QUERY_KEYS.connectionLists,
  QUERY_KEYS.badgeCounts,
  QUERY_KEYS.users,
  QUERY_KEYS.posts,
];

export const getConnectionQueryKey = (connectionId) => [
  ...QUERY_KEYS.connectionDetails,
  connectionId,
];

export const getConnectionListQueryKey = (view) => [...QUERY_KEYS.connectionLists, view];

const getCachedConnection = (connectionId) =>
  queryClient.getQueryData(getConnectionQueryKey(connectionId));

const getCachedRevision = (connectionId) => {
  const cachedConnection = getCachedConnection(connectionId);
  return cachedConnection ? getRevision(cachedConnection) : -1;
};

const isStale = (connection) => getRevision(connection) < getCachedRevision(connection.id);

// A response in flight can predate a suspension, which hides the number at the same revision.
const storeConnection = (connection) =>
  replaceQueryData(getConnectionQueryKey(connection.id), connection);

export const refreshDependentQueries = () => Promise.all(DEPENDENT_QUERY_KEYS.map(refreshQueries));

export const refreshUnreadCounts = () =>
  Promise.all([getConnectionListQueryKey('active'), QUERY_KEYS.badgeCounts].map(refreshQueries));

const loadConnection = async (connectionId) => {
  const connection = await fetchConnection(connectionId);
  return isStale(connection) ? getCachedConnection(connectionId) : connection;
};

export const getConnectionQueryOptions = (connectionId) => ({
  queryKey: getConnectionQueryKey(connectionId),
  queryFn: () => loadConnection(connectionId),
});

/** Also reloads off-screen connections that hold a number, which would show when they open. */
export const refreshConnections = async () => {
  await refreshQueries(QUERY_KEYS.connectionDetails);
  const entries = queryClient.getQueriesData({ queryKey: QUERY_KEYS.connectionDetails });
  for (const [, connection] of entries) {
    if (connection?.otherPhone) queryClient.prefetchQuery(getConnectionQueryOptions(connection.id));
  }
};

/** Frames arrive in order, so a frame also replaces a cached copy of the same revision. */
export const applyConnectionUpdate = (connection) => {
  if (isStale(connection)) return;

  const previous = getCachedConnection(connection.id);
  storeConnection(connection);
  // Most updates of an open chat only carry a new `unreadCount`, which no profile or post shows.
  if (previous?.isChatOpen && connection.isChatOpen) refreshUnreadCounts();
  else refreshDependentQueries();
};

/** A frame can overtake the response to an action, so a cached copy of the same revision stays. */
export const applyActionResponse = (connection) => {
  if (getRevision(connection) > getCachedRevision(connection.id)) storeConnection(connection);
};

export const applyPhoneReveal = ({ connectionId, phone }) => {
  const connection = getCachedConnection(connectionId);
  if (!connection?.isChatOpen) return;

  storeConnection({
    ...connection,
    hasSharedPhone: true,
    otherHasSharedPhone: true,
    otherPhone: phone,
  });
};

/** Returns the copy in a cached list without its number, because frames do not update lists. */
export const findListedConnection = (connectionId) => {
  const connection = queryClient
    .getQueriesData({ queryKey: QUERY_KEYS.connectionLists })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === connectionId);
  return connection && { ...connection, otherPhone: null };
};
