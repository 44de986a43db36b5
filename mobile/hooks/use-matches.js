import { usePagedQuery } from './use-paged-query';
import { fetchHelperMatches, fetchPostMatches } from '../services/match-service';

export const useHelperMatches = (postId) =>
  usePagedQuery({
    queryKey: ['matches', 'helpers', postId],
    fetchPage: (cursor) => fetchHelperMatches({ postId, cursor }),
  });

/** A null `service` or `maxKm` in `filters` leaves the list unfiltered. */
export const usePostMatches = (filters) =>
  usePagedQuery({
    queryKey: ['matches', 'posts', filters],
    fetchPage: (cursor) => fetchPostMatches({ ...filters, cursor }),
  });
