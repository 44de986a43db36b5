import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '../constants/query-keys';
import { fetchBadgeCounts } from '../services/user-service';

const EMPTY_COUNTS = { incomingRequestCount: 0, unreadMessageCount: 0 };

export const useBadgeCounts = () =>
  useQuery({ queryKey: QUERY_KEYS.badgeCounts, queryFn: fetchBadgeCounts }).data ?? EMPTY_COUNTS;
