import { queryClient } from './query-client';

/**
 * Invalidates the queries below `queryKey` and discards their responses in flight.
 * `invalidateQueries` alone keeps a first fetch running, whose response can predate the change.
 */
export const refreshQueries = async (queryKey) => {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
};

/** Caches `data` and discards the response in flight, which can predate it. */
export const replaceQueryData = (queryKey, data) => {
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
};
