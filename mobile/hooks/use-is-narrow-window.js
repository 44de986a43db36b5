import { useScaledWindow } from './use-scaled-window';

const NARROW_WINDOW_WIDTH = 270;

/** True when large text needs a row's whole width, so that the picture beside it is left out. */
export const useIsNarrowWindow = () => useScaledWindow().width < NARROW_WINDOW_WIDTH;
