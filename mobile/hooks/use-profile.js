import { useMutation, useQueryClient } from '@tanstack/react-query';

import { ME_QUERY_KEY } from './use-me';
import { usePlatform } from '../platform/platform-context';
import { deletePhoto, saveProfile, uploadPhoto } from '../services/profile-service';

// Scores and distances in these queries derive from the user's own profile.
const DEPENDENT_QUERY_KEYS = [['matches'], ['users'], ['posts']];

/** Returns a function that caches `me`. Caching a user's first profile ends onboarding. */
export const useCacheProfile = () => {
  const queryClient = useQueryClient();
  return (me) => {
    queryClient.setQueryData(ME_QUERY_KEY, me);
    DEPENDENT_QUERY_KEYS.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
  };
};

/** Takes `{ photo }`: uploads `photo`, or deletes the saved photo when it is null. */
export const useChangePhoto = () => {
  const { images } = usePlatform();
  const cacheProfile = useCacheProfile();
  return useMutation({
    mutationFn: async ({ photo }) =>
      photo ? uploadPhoto(await images.createUploadPart(photo, 'photo.jpg')) : deletePhoto(),
    onSuccess: cacheProfile,
  });
};

/**
 * Saves `profile`, then applies `photoChange`, which the server accepts only for a saved profile.
 * Resolves to `{ me, photoError }`. After a `photoError` nothing is cached, so that onboarding
 * stays open for a retry.
 */
export const useSaveProfile = () => {
  const changePhoto = useChangePhoto();
  const cacheProfile = useCacheProfile();
  return useMutation({
    mutationFn: async ({ profile, photoChange }) => {
      const me = await saveProfile(profile);
      if (!photoChange) {
        cacheProfile(me);
        return { me };
      }
      try {
        return { me: await changePhoto.mutateAsync(photoChange) };
      } catch (photoError) {
        return { me, photoError };
      }
    },
    scope: { id: 'me' },
  });
};

export const useSetAvailability = () => {
  const queryClient = useQueryClient();
  const cacheProfile = useCacheProfile();
  return useMutation({
    mutationFn: (isAvailable) =>
      saveProfile({ ...queryClient.getQueryData(ME_QUERY_KEY).profile, isAvailable }),
    scope: { id: 'me' },
    onSuccess: cacheProfile,
  });
};
