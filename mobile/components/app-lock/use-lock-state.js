import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../../platform/platform-context';

// Long enough to take and crop a photo. After it, the phone may have changed hands.
const SYSTEM_PROMPT_TIMEOUT_MS = 2 * 60_000;

// A negative duration means that the device's clock was set back.
const hasTimedOut = (durationMs) => durationMs < 0 || durationMs > SYSTEM_PROMPT_TIMEOUT_MS;

/**
 * Locks at launch and when the app enters the background. Android also reports a picker or a
 * system prompt as the background; those lock only after SYSTEM_PROMPT_TIMEOUT_MS.
 */
export const useLockState = (isEnabled) => {
  const { systemPrompt } = usePlatform();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const promptStartTimeRef = useRef(null);

  useEffect(() => {
    if (!isEnabled) return undefined;

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        if (systemPrompt.isOpen()) promptStartTimeRef.current ??= Date.now();
        else setIsLocked(true);
      } else if (appState === 'active' && promptStartTimeRef.current !== null) {
        if (hasTimedOut(Date.now() - promptStartTimeRef.current)) setIsLocked(true);
        promptStartTimeRef.current = null;
      }
    });
    return () => {
      subscription.remove();
      promptStartTimeRef.current = null;
    };
  }, [isEnabled, systemPrompt]);

  const unlockApp = () => {
    // The result of a slow passcode entry can arrive before `active`, which must not lock again.
    promptStartTimeRef.current = null;
    setIsLocked(false);
  };

  return { isLocked, unlockApp };
};
