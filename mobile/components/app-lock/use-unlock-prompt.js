import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAuthenticate } from './use-authenticate';
import { usePlatform } from '../../platform/platform-context';
import { usePreferencesStore } from '../../stores/preferences-store';
import { showErrorToast } from '../../stores/toast-store';

/** Prompts once on mount and once per return to the app; `showPrompt` prompts on demand. */
export const useUnlockPrompt = (onUnlock) => {
  const { t } = useTranslation();
  const { systemPrompt } = usePlatform();
  const setIsAppLockEnabled = usePreferencesStore((state) => state.setIsAppLockEnabled);
  const [hasFailed, setHasFailed] = useState(false);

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
  const showAutomaticPrompt = useEffectEvent(showPrompt);

  useEffect(() => {
    let isPromptDue = true;
    const handleAppState = (appState) => {
      if (appState === 'background' && !systemPrompt.isOpen()) isPromptDue = true;
      if (appState === 'active' && isPromptDue) {
        isPromptDue = false;
        showAutomaticPrompt();
      }
    };

    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, [systemPrompt]);

  return { showPrompt, hasFailed };
};
