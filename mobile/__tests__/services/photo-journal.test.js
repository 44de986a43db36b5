import {
  deleteOrphanedPhotos,
  deleteRecordedPhotos,
  recordPhotos,
} from '../../services/photo-journal';
import { createFakePlatform } from '../support/fake-platform';

const PHOTO = { uri: 'file:///card.jpg' };

it('deletes a photo that an earlier run recorded', async () => {
  const { images } = createFakePlatform();
  await recordPhotos([PHOTO]);

  await deleteOrphanedPhotos(images);

  expect(images.deleteFile.mock.calls).toEqual([[PHOTO.uri]]);
});

it('removes the record of a deleted photo', async () => {
  const { images } = createFakePlatform();
  await recordPhotos([PHOTO]);
  await deleteRecordedPhotos(images, [PHOTO]);

  await deleteOrphanedPhotos(images);

  expect(images.deleteFile).toHaveBeenCalledTimes(1);
});
