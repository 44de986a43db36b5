import { useScaledWindow } from './use-scaled-window';

const SHORT_WINDOW_HEIGHT = 640;

/** True on small phones and with large text, where pictures shrink or give way to the controls. */
export const useIsShortWindow = () => useScaledWindow().height < SHORT_WINDOW_HEIGHT;
