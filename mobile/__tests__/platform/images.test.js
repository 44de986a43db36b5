import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { images } from '../../platform/images';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { uri: 'file:///photo.jpg', width: 3000, height: 4000 };
const OUTPUT = { uri: 'file:///output.jpg', width: 480, height: 640 };

const image = { saveAsync: jest.fn(async () => OUTPUT), release: jest.fn() };
const context = {
  crop: jest.fn(),
  resize: jest.fn(),
  renderAsync: async () => image,
  release: jest.fn(),
};

beforeEach(() => {
  ImageManipulator.manipulate.mockReturnValue(context);
  File.mockReturnValue({ size: 41_000 });
});

it('returns the encoded file with its size', async () => {
  const jpeg = await images.encodeJpeg(PHOTO, { maxWidth: 480, quality: 0.7 });

  expect(jpeg).toEqual({ ...OUTPUT, byteSize: 41_000 });
});

it('re-encodes a small file named .jpg, whose bytes may be HEIC', async () => {
  await images.encodeJpeg(PHOTO, { maxWidth: 4000, quality: 0.7 });

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

it('shrinks a photo to maxWidth', async () => {
  await images.encodeJpeg(PHOTO, { maxWidth: 480, quality: 0.7 });

  expect(context.resize).toHaveBeenCalledWith({ width: 480 });
});

it('does not enlarge a crop that is narrower than maxWidth', async () => {
  const crop = { originX: 10, originY: 20, width: 1000, height: 630 };

  await images.encodeJpeg(PHOTO, { crop, maxWidth: 1280, quality: 0.7 });

  expect(context.crop).toHaveBeenCalledWith(crop);
  expect(context.resize).not.toHaveBeenCalled();
});

it('releases native memory when saving fails', async () => {
  image.saveAsync.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(images.encodeJpeg(PHOTO, { maxWidth: 480, quality: 0.7 })).rejects.toThrow();

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

it.each([
  [true, 1],
  [false, 0],
])('deletes a file only when it exists (exists: %s)', async (exists, expectedCallCount) => {
  const file = { exists, delete: jest.fn() };
  File.mockReturnValue(file);

  await images.deleteFile(PHOTO.uri);

  expect(file.delete).toHaveBeenCalledTimes(expectedCallCount);
});

it("creates an upload part for React Native's FormData", async () => {
  expect(await images.createUploadPart(OUTPUT, 'selfie.jpg')).toEqual({
    uri: OUTPUT.uri,
    name: 'selfie.jpg',
    type: 'image/jpeg',
  });
});
