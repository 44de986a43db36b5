import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { ME_QUERY_KEY } from '../services/session-service';
import { fetchMe, updateMe } from '../services/user-service';
import { useAuthStore } from '../stores/auth-store';

export { ME_QUERY_KEY };

export const useMe = () => {
  const isSignedIn = useAuthStore((state) => state.status === 'signedIn');
  return useQuery({ queryKey: ME_QUERY_KEY, queryFn: fetchMe, enabled: isSignedIn });
};

export const useUpdateMe = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateMe,
    // Each response replaces the whole user, so updates must finish in the order they were made.
    scope: { id: 'me' },
    onSuccess: (me) => queryClient.setQueryData(ME_QUERY_KEY, me),
  });
};
