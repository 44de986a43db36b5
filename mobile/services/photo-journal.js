import AsyncStorage from '@react-native-async-storage/async-storage';

import { deletePhotos } from '../utils/verification-photos';

// No cleanup runs when the system kills the app, so each temporary file is recorded under a key.
const KEY_PREFIX = 'temporary-photo:';

const getStorageKey = ({ uri }) => `${KEY_PREFIX}${uri}`;

export const recordPhotos = (photos) =>
  Promise.all(photos.map((photo) => AsyncStorage.setItem(getStorageKey(photo), photo.uri)));

export const deleteRecordedPhotos = async (images, photos) => {
  await deletePhotos(images, photos);
  await Promise.all(photos.map((photo) => AsyncStorage.removeItem(getStorageKey(photo))));
};

/** Deletes the files that an earlier run of the app recorded and did not delete. */
export const deleteOrphanedPhotos = async (images) => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const photos = (await AsyncStorage.multiGet(keys)).map(([, uri]) => ({ uri }));
  await deleteRecordedPhotos(images, photos);
};
