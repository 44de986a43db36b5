import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 640;

/** True on small phones and with large text, where pictures shrink or give way to the controls. */
export const useIsShortWindow = () => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
};
