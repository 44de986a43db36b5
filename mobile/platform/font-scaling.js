import { PixelRatio, Text, TextInput } from 'react-native';

/** The system's font size setting, and the components that follow it. */
export const fontScaling = {
  getFontScale: () => PixelRatio.getFontScale(),
  Text,
  TextInput,
};
