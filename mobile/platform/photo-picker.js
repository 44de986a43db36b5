import * as ImagePicker from 'expo-image-picker';

import { trackSystemPrompt } from './system-prompt';

const PICKER_OPTIONS = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };

const convertResult = ({ canceled, assets }) => {
  if (canceled) return { status: 'cancelled' };
  const [{ uri, width, height }] = assets;
  return { status: 'picked', photo: { uri, width, height } };
};

// The system's picker runs outside the app, so it needs no permission.
const pickFromLibrary = async () =>
  convertResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));

const pickFromCamera = async () => {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return convertResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Android 9 and older also ask for the storage permission at this point.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
    throw error;
  }
};

export const photoPicker = {
  pickPhoto: (source) => trackSystemPrompt(source === 'camera' ? pickFromCamera : pickFromLibrary),
};
