import { useMutation, useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '../constants/query-keys';
import { replaceQueryData } from '../services/query-cache';
import { fetchMe, updateMe } from '../services/user-service';
import { useAuthStore } from '../stores/auth-store';

// Each response replaces the whole user, so updates must finish in the order they were made.
export const ME_MUTATION_SCOPE = { id: 'me' };

export const useMe = () => {
  const isSignedIn = useAuthStore((state) => state.status === 'signedIn');
  return useQuery({ queryKey: QUERY_KEYS.me, queryFn: fetchMe, enabled: isSignedIn });
};

export const useUpdateMe = () =>
  useMutation({
    mutationFn: updateMe,
    scope: ME_MUTATION_SCOPE,
    onSuccess: (me) => replaceQueryData(QUERY_KEYS.me, me),
  });
