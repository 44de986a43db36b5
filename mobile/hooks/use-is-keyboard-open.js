import { useSyncExternalStore } from 'react';

import { usePlatform } from '../platform/platform-context';

export const useIsKeyboardOpen = () => {
  const { keyboard } = usePlatform();
  return useSyncExternalStore(keyboard.subscribe, keyboard.isOpen);
};
