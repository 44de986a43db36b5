import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 640;

/** True on small phones, where pictures shrink or give way to the controls. */
export const useIsShortWindow = () => useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
