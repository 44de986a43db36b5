import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '../constants/query-keys';
import { fetchUserProfile } from '../services/profile-service';

/** With `postId`, the profile includes its match with that post. */
export const useUserProfile = (userId, postId) =>
  useQuery({
    queryKey: [...QUERY_KEYS.users, userId, 'profile', postId ?? null],
    queryFn: () => fetchUserProfile(userId, postId),
  });
