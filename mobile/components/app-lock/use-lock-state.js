import { useRef, useState } from 'react';

import { useAppStateChange } from '../../hooks/use-app-state-change';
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

  useAppStateChange((appState) => {
    if (appState === 'background' && isEnabled) {
      if (systemPrompt.isOpen()) promptStartTimeRef.current ??= Date.now();
      else setIsLocked(true);
    }
    if (appState === 'active' && promptStartTimeRef.current !== null) {
      if (isEnabled && hasTimedOut(Date.now() - promptStartTimeRef.current)) setIsLocked(true);
      promptStartTimeRef.current = null;
    }
  });

  const unlockApp = () => {
    // The result of a slow passcode entry can arrive before `active`, which must not lock again.
    promptStartTimeRef.current = null;
    setIsLocked(false);
  };

  return { isLocked, unlockApp };
};
