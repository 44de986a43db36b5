import * as LocalAuthentication from 'expo-local-authentication';

import { trackSystemPrompt } from './system-prompt';

const CANCELLATION_ERRORS = ['user_cancel', 'app_cancel', 'system_cancel'];

/** A passcode alone is enough, since the prompt falls back to it. */
const hasScreenLock = async () =>
  (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE;

/** Resolves to 'success', 'cancelled', 'failed' or, without a screen lock, 'unavailable'. */
const authenticate = async ({ promptMessage, cancelLabel }) => {
  if (!(await hasScreenLock())) return 'unavailable';
  const { success, error } = await trackSystemPrompt(() =>
    LocalAuthentication.authenticateAsync({ promptMessage, cancelLabel }),
  );
  if (success) return 'success';
  return CANCELLATION_ERRORS.includes(error) ? 'cancelled' : 'failed';
};

export const biometrics = { authenticate };
