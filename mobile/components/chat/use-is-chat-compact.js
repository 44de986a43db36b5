import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const MIN_FULL_LAYOUT_HEIGHT = 640;

export const useIsKeyboardOpen = () => useKeyboardState((state) => state.isVisible);

/** True when the keyboard, a short window or large text leaves little height for messages. */
export const useIsChatCompact = () => {
  const { height, fontScale } = useWindowDimensions();
  return useIsKeyboardOpen() || height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
};
