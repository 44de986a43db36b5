import { useIsKeyboardOpen } from '../../hooks/use-is-keyboard-open';
import { useIsShortWindow } from '../../hooks/use-is-short-window';

/** True when the keyboard, a short window or large text leaves little height for messages. */
export const useIsChatCompact = () => {
  const isKeyboardOpen = useIsKeyboardOpen();
  const isShortWindow = useIsShortWindow();
  return isKeyboardOpen || isShortWindow;
};
