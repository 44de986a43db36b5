import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

/** Resolves to false on a device without a dialler, such as a tablet. */
const dialNumber = async (phone) => {
  try {
    await Linking.openURL(`tel:${phone}`);
    return true;
  } catch {
    return false;
  }
};

export const system = {
  openSettings: () => Linking.openSettings(),
  dialNumber,
  copyText: (text) => Clipboard.setStringAsync(text),
};
