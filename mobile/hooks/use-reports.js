import { useMutation } from '@tanstack/react-query';

import { usePagedQuery } from './use-paged-query';
import { QUERY_KEYS } from '../constants/query-keys';
import { refreshQueries } from '../services/query-cache';
import { createReport, fetchReports } from '../services/safety-service';
import { useAuthStore } from '../stores/auth-store';

/** The query is disabled while signed out, because the Safety centre is public. */
export const useReports = () =>
  usePagedQuery({
    queryKey: QUERY_KEYS.reports,
    fetchPage: fetchReports,
    enabled: useAuthStore((state) => state.status === 'signedIn'),
  });

export const useCreateReport = () =>
  useMutation({
    mutationFn: createReport,
    onSuccess: () => {
      refreshQueries(QUERY_KEYS.reports);
    },
  });
