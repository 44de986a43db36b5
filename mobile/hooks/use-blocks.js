import { useMutation } from '@tanstack/react-query';

import { usePagedQuery } from './use-paged-query';
import { QUERY_KEYS } from '../constants/query-keys';
import { refreshQueries } from '../services/query-cache';
import { blockUser, fetchBlocks, unblockUser } from '../services/safety-service';

const FILTERED_QUERY_KEYS = [
  QUERY_KEYS.users,
  QUERY_KEYS.posts,
  QUERY_KEYS.matches,
  QUERY_KEYS.connections,
  QUERY_KEYS.badgeCounts,
];

/** Refreshes every query that a block filters. Resolves when the list of blocks is current. */
const refreshBlockQueries = () => {
  FILTERED_QUERY_KEYS.forEach(refreshQueries);
  return refreshQueries(QUERY_KEYS.blocks);
};

export const useBlocks = () =>
  usePagedQuery({ queryKey: QUERY_KEYS.blocks, fetchPage: fetchBlocks });

/** Unlike a callback of `mutate`, `onSuccess` also runs when the change has unmounted the caller. */
const useBlockMutation = (mutationFn, onSuccess) =>
  useMutation({
    mutationFn,
    onSuccess: async () => {
      await refreshBlockQueries();
      onSuccess?.();
    },
  });

export const useBlockUser = ({ onSuccess }) => useBlockMutation(blockUser, onSuccess);

export const useUnblockUser = ({ onSuccess }) => useBlockMutation(unblockUser, onSuccess);
