import { useState } from 'react';

import { usePlatform } from '../platform/platform-context';

const PHOTO_ENCODING = { maxWidth: 640, quality: 0.8 };

// The system's crop screen can return a photo that is not square.
const computeSquareCrop = ({ width, height }) => {
  const size = Math.min(width, height);
  return {
    originX: Math.floor((width - size) / 2),
    originY: Math.floor((height - size) / 2),
    width: size,
    height: size,
  };
};

/** Calls `onPicked` with a small square JPEG. `failure` is null, 'denied' or 'unreadable'. */
export const usePhotoPicker = (onPicked) => {
  const { photoPicker, images } = usePlatform();
  const [isPicking, setIsPicking] = useState(false);
  const [failure, setFailure] = useState(null);

  const pickPhoto = async (source) => {
    setFailure(null);
    setIsPicking(true);
    try {
      const { status, photo } = await photoPicker.pickPhoto(source);
      if (status === 'denied') setFailure('denied');
      if (status !== 'picked') return;

      const crop = computeSquareCrop(photo);
      onPicked(await images.encodeJpeg(photo, { crop, ...PHOTO_ENCODING }));
    } catch {
      setFailure('unreadable');
    } finally {
      setIsPicking(false);
    }
  };

  return { pickPhoto, isPicking, failure };
};
