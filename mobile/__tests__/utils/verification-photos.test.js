import { CARD_FORMAT, SELFIE_FORMAT, SELFIE_POSES } from '../../constants/verification';
import { compressPhoto, computeFrameCrop } from '../../utils/verification-photos';
import { createFakePlatform } from '../support/fake-platform';

const PHOTO = { uri: 'original', width: 3000, height: 4000 };
const LIMITS = { maxWidth: 480, maxByteSize: 1000 };

describe('computeFrameCrop', () => {
  it.each([
    [
      'of the same shape',
      { width: 300, height: 400 },
      { originX: 500, originY: 1500, width: 2000, height: 1000 },
    ],
    [
      'that is taller',
      { width: 300, height: 800 },
      { originX: 1000, originY: 1750, width: 1000, height: 500 },
    ],
    [
      'that is wider',
      { width: 400, height: 300 },
      { originX: 750, originY: 1625, width: 1500, height: 750 },
    ],
  ])('maps the frame to the photo in a view %s', (_, view, expectedCrop) => {
    const frame = { width: 200, height: 100 };

    expect(computeFrameCrop({ photo: PHOTO, view, frame })).toEqual(expectedCrop);
  });

  it('rotates the frame for a photo that the camera turned sideways', () => {
    const crop = computeFrameCrop({
      photo: { width: 4000, height: 3000 },
      view: { width: 300, height: 400 },
      frame: { width: 200, height: 100 },
    });

    expect(crop).toEqual({ originX: 1500, originY: 500, width: 1000, height: 2000 });
  });

  it('stays inside the photo when the frame overflows the view', () => {
    const crop = computeFrameCrop({
      photo: PHOTO,
      view: { width: 300, height: 400 },
      frame: { width: 310, height: 410 },
    });

    expect(crop).toEqual({ originX: 0, originY: 0, width: 3000, height: 4000 });
  });
});

describe('compressPhoto', () => {
  const createImages = (byteSizes) => {
    const { images } = createFakePlatform();
    byteSizes.forEach((byteSize) =>
      images.encodeJpeg.mockResolvedValueOnce({ uri: `jpeg-${byteSize}`, byteSize }),
    );
    return images;
  };

  it('returns the first encoding within maxByteSize', async () => {
    const photo = await compressPhoto(createImages([1500, 1000, 600]), PHOTO, LIMITS);

    expect(photo.uri).toBe('jpeg-1000');
  });

  it('deletes the original and the oversized encodings', async () => {
    const images = createImages([1500, 1000]);

    await compressPhoto(images, PHOTO, LIMITS);

    expect(images.deleteFile.mock.calls).toEqual([['jpeg-1500'], ['original']]);
  });

  it('rejects when no encoding fits', async () => {
    await expect(compressPhoto(createImages([]), PHOTO, LIMITS)).rejects.toThrow(
      'maxByteSize (1000)',
    );
  });
});

it('limits a submission to 400 KB', () => {
  const byteSize = CARD_FORMAT.maxByteSize + SELFIE_POSES.length * SELFIE_FORMAT.maxByteSize;

  expect(byteSize).toBeLessThanOrEqual(400_000);
});
