import { useWindowDimensions } from 'react-native';

import { usePlatform } from '../platform/platform-context';

/** Divides the window's size by the font scale, so that large text counts as a small window. */
export const useScaledWindow = () => {
  // useWindowDimensions also causes a render when the font scale changes.
  const { width, height } = useWindowDimensions();
  const fontScale = usePlatform().fontScaling.getFontScale();
  return { width: width / fontScale, height: height / fontScale, fontScale };
};
