import { useMutation } from '@tanstack/react-query';

import { ME_MUTATION_SCOPE } from './use-me';
import { QUERY_KEYS } from '../constants/query-keys';
import { usePlatform } from '../platform/platform-context';
import { deletePhoto, saveProfile, uploadPhoto } from '../services/profile-service';
import { refreshQueries, replaceQueryData } from '../services/query-cache';
import { queryClient } from '../services/query-client';

// Scores and distances in these queries derive from the user's own profile.
const DEPENDENT_QUERY_KEYS = [QUERY_KEYS.matches, QUERY_KEYS.users, QUERY_KEYS.posts];

/** Caching a user's first profile ends onboarding. */
export const cacheProfile = (me) => {
  replaceQueryData(QUERY_KEYS.me, me);
  DEPENDENT_QUERY_KEYS.forEach(refreshQueries);
};

/** Takes `{ photo }`: uploads `photo`, or deletes the saved photo when it is null. */
export const useChangePhoto = () => {
  const { images } = usePlatform();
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
    scope: ME_MUTATION_SCOPE,
  });
};

export const useSetAvailability = () =>
  useMutation({
    mutationFn: (isAvailable) =>
      saveProfile({ ...queryClient.getQueryData(QUERY_KEYS.me).profile, isAvailable }),
    scope: ME_MUTATION_SCOPE,
    onSuccess: cacheProfile,
  });
