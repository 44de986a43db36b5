import { useMemo } from 'react';

import { usePlatform } from '../platform/platform-context';
import { useAuthStore } from '../stores/auth-store';

/** Returns the expo-image source of `photoUrl`, an API path, or null when there is no photo. */
export const usePhotoSource = (photoUrl) => {
  const { apiUrl } = usePlatform();
  const token = useAuthStore((state) => state.token);

  return useMemo(() => {
    if (!photoUrl) return null;
    return { uri: `${apiUrl}${photoUrl}`, headers: { Authorization: `Bearer ${token}` } };
  }, [apiUrl, photoUrl, token]);
};
