import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from '../../platform/photo-picker';
import { systemPrompt } from '../../platform/system-prompt';

jest.mock('expo-image-picker');

const PHOTO = { uri: 'file:///photo.heic', width: 3024, height: 3024 };

beforeEach(() => {
  const result = { canceled: false, assets: [{ ...PHOTO, fileName: 'photo.heic' }] };
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
});

describe.each([
  ['library', ImagePicker.launchImageLibraryAsync],
  ['camera', ImagePicker.launchCameraAsync],
])('the %s', (source, launchPicker) => {
  it('returns the photo', async () => {
    expect(await photoPicker.pickPhoto(source)).toEqual({ status: 'picked', photo: PHOTO });
  });

  it('offers a square crop', async () => {
    await photoPicker.pickPhoto(source);

    expect(launchPicker.mock.lastCall[0]).toMatchObject({ allowsEditing: true, aspect: [1, 1] });
  });

  it('reports a cancellation', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhoto(source)).toEqual({ status: 'cancelled' });
  });

  it('counts as a system prompt', async () => {
    const pendingResult = photoPicker.pickPhoto(source);

    expect(systemPrompt.isOpen()).toBe(true);
    await pendingResult;
  });
});

it('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

it('reports a storage permission denied on Android 9', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});
