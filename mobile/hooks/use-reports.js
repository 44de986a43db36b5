import { useMutation } from '@tanstack/react-query';

import { usePagedQuery } from './use-paged-query';
import { refreshQueries } from '../services/refresh-queries';
import { createReport, fetchReports } from '../services/safety-service';
import { useAuthStore } from '../stores/auth-store';

const REPORTS_QUERY_KEY = ['reports'];

/** The query is disabled while signed out, because the Safety centre is public. */
export const useReports = () =>
  usePagedQuery({
    queryKey: REPORTS_QUERY_KEY,
    fetchPage: fetchReports,
    enabled: useAuthStore((state) => state.status === 'signedIn'),
  });

export const useCreateReport = () =>
  useMutation({
    mutationFn: createReport,
    onSuccess: () => {
      refreshQueries(REPORTS_QUERY_KEY);
    },
  });
