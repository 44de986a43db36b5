import { useQuery } from '@tanstack/react-query';

import { fetchBadgeCounts } from '../services/user-service';

export const BADGE_COUNTS_QUERY_KEY = ['badge-counts'];

const EMPTY_COUNTS = { incomingRequestCount: 0, unreadMessageCount: 0 };

export const useBadgeCounts = () =>
  useQuery({ queryKey: BADGE_COUNTS_QUERY_KEY, queryFn: fetchBadgeCounts }).data ?? EMPTY_COUNTS;
