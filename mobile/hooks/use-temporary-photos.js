import { useEffect, useState } from 'react';

import { usePlatform } from '../platform/platform-context';
import { deleteRecordedPhotos, recordPhotos } from '../services/photo-journal';

/** State for an array of photos, whose files are deleted when it is replaced or unmounted. */
export const useTemporaryPhotos = () => {
  const { images } = usePlatform();
  const [photos, setPhotos] = useState([]);

  useEffect(() => {
    recordPhotos(photos);
    return () => {
      deleteRecordedPhotos(images, photos);
    };
  }, [images, photos]);

  return [photos, setPhotos];
};
