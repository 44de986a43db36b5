import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Writes `photo`, in any format that the phone decodes (HEIC too), to a new JPEG file. */
const encodeJpeg = async (photo, { crop, maxWidth, quality }) => {
  const context = ImageManipulator.manipulate(photo.uri);
  let image;
  try {
    if (crop) context.crop(crop);
    if ((crop ?? photo).width > maxWidth) context.resize({ width: maxWidth });
    image = await context.renderAsync();
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return { uri, width, height, byteSize: new File(uri).size };
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    image?.release();
    context.release();
  }
};

const deleteFile = async (uri) => {
  const file = new File(uri);
  if (file.exists) file.delete();
};

/** Returns the value that React Native's FormData reads a file from. */
const createUploadPart = async ({ uri }, name) => ({ uri, name, type: 'image/jpeg' });

export const images = { encodeJpeg, deleteFile, createUploadPart };
