import { usePagedQuery } from './use-paged-query';
import { QUERY_KEYS } from '../constants/query-keys';
import { fetchHelperMatches, fetchPostMatches } from '../services/match-service';

export const useHelperMatches = (postId) =>
  usePagedQuery({
    queryKey: [...QUERY_KEYS.matches, 'helpers', postId],
    fetchPage: (cursor) => fetchHelperMatches({ postId, cursor }),
  });

/** A null `service` or `maxKm` in `filters` leaves the list unfiltered. */
export const usePostMatches = (filters) =>
  usePagedQuery({
    queryKey: [...QUERY_KEYS.matches, 'posts', filters],
    fetchPage: (cursor) => fetchPostMatches({ ...filters, cursor }),
  });
