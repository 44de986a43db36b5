import { useMutation } from '@tanstack/react-query';

import { BADGE_COUNTS_QUERY_KEY } from './use-badge-counts';
import { usePagedQuery } from './use-paged-query';
import { refreshQueries } from '../services/refresh-queries';
import { blockUser, fetchBlocks, unblockUser } from '../services/safety-service';

const BLOCKS_QUERY_KEY = ['blocks'];
const FILTERED_QUERY_KEYS = [
  ['users'],
  ['posts'],
  ['matches'],
  ['connections'],
  BADGE_COUNTS_QUERY_KEY,
];

/** Refreshes every query that a block filters. Resolves when the list of blocks is current. */
const refreshBlockQueries = () => {
  FILTERED_QUERY_KEYS.forEach(refreshQueries);
  return refreshQueries(BLOCKS_QUERY_KEY);
};

export const useBlocks = () =>
  usePagedQuery({ queryKey: BLOCKS_QUERY_KEY, fetchPage: fetchBlocks });

/** Unlike a callback of `mutate`, `onSuccess` also runs when the change has unmounted the caller. */
const useBlockMutation = (mutationFn, onSuccess) =>
  useMutation({
    mutationFn,
    onSuccess: async () => {
      await refreshBlockQueries();
      onSuccess?.();
    },
  });

export const useBlockUser = ({ onSuccess } = {}) => useBlockMutation(blockUser, onSuccess);

export const useUnblockUser = ({ onSuccess }) => useBlockMutation(unblockUser, onSuccess);
