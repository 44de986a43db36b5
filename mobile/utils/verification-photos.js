// Tried in order until the file fits. Faces survive compression better than a loss of pixels.
const COMPRESSION_LEVELS = [
  { scale: 1, quality: 0.75 },
  { scale: 1, quality: 0.55 },
  { scale: 1, quality: 0.35 },
  { scale: 0.75, quality: 0.35 },
  { scale: 0.5, quality: 0.35 },
];

// The screen stays upright, but the camera rotates its photo by the phone's tilt, which is
// arbitrary above a table. The server finds the card at any rotation.
const orientSize = ({ width, height }, photo) =>
  photo.width > photo.height ? { width: height, height: width } : { width, height };

/**
 * Returns the pixels of `photo` that appear inside `frame`. The photo is scaled to cover `view`,
 * and the frame is centred in it. Each argument is a `{width, height}`.
 */
export const computeFrameCrop = ({ photo, view, frame }) => {
  const viewSize = orientSize(view, photo);
  const frameSize = orientSize(frame, photo);
  const pixelsPerPoint = Math.min(photo.width / viewSize.width, photo.height / viewSize.height);
  const width = Math.min(photo.width, Math.round(frameSize.width * pixelsPerPoint));
  const height = Math.min(photo.height, Math.round(frameSize.height * pixelsPerPoint));
  return {
    originX: Math.floor((photo.width - width) / 2),
    originY: Math.floor((photo.height - height) / 2),
    width,
    height,
  };
};

/** Writes `crop` of `photo` to a JPEG file of at most `maxByteSize`, and leaves no other file. */
export const compressPhoto = async (images, photo, { crop, maxWidth, maxByteSize }) => {
  try {
    for (const { scale, quality } of COMPRESSION_LEVELS) {
      const jpeg = await images.encodeJpeg(photo, { crop, maxWidth: maxWidth * scale, quality });
      if (jpeg.byteSize <= maxByteSize) return jpeg;
      await images.deleteFile(jpeg.uri);
    }
    throw new Error(`The photo exceeds maxByteSize (${maxByteSize}) at every compression level`);
  } finally {
    await images.deleteFile(photo.uri);
  }
};

export const deletePhotos = (images, photos) =>
  Promise.all(photos.map(({ uri }) => images.deleteFile(uri)));

export const countKilobytes = (photos) =>
  Math.ceil(photos.reduce((byteCount, { byteSize }) => byteCount + byteSize, 0) / 1000);
