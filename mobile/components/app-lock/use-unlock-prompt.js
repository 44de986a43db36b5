import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAuthenticate } from './use-authenticate';
import { useAppStateChange } from '../../hooks/use-app-state-change';
import { usePlatform } from '../../platform/platform-context';
import { usePreferencesStore } from '../../stores/preferences-store';
import { showErrorToast } from '../../stores/toast-store';

/** Prompts once on mount and once per return to the app; `showPrompt` prompts on demand. */
export const useUnlockPrompt = (onUnlock) => {
  const { t } = useTranslation();
  const { systemPrompt } = usePlatform();
  const setIsAppLockEnabled = usePreferencesStore((state) => state.setIsAppLockEnabled);
  const [hasFailed, setHasFailed] = useState(false);
  const isPromptDueRef = useRef(true);

  const authenticate = useAuthenticate((result) => {
    setHasFailed(result === 'failed');
    // Removing the device's screen lock requires its passcode, and leaves nothing to check against.
    if (result === 'unavailable') {
      setIsAppLockEnabled(false);
      showErrorToast(t('settings.appLock.turnedOff'));
    }
    if (result === 'success' || result === 'unavailable') onUnlock();
  });

  const showPrompt = () => {
    if (!authenticate.isPending) authenticate.mutate();
  };

  const handleAppState = (appState) => {
    if (appState === 'background' && !systemPrompt.isOpen()) isPromptDueRef.current = true;
    if (appState === 'active' && isPromptDueRef.current) {
      isPromptDueRef.current = false;
      showPrompt();
    }
  };
  useAppStateChange(handleAppState);

  const handleMount = useEffectEvent(() => handleAppState(AppState.currentState));
  useEffect(() => handleMount(), []);

  return { showPrompt, hasFailed };
};
