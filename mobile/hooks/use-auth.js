import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestCode, verifyCode } from '../services/auth-service';
import { startSession } from '../services/session-service';
import { createUser } from '../services/user-service';

const RESEND_INTERVAL_MS = 60_000;

// `resendAt` is on the server's clock; on a phone whose clock is hours late it is hours away.
const clampResendTime = (resendAt) =>
  new Date(Math.min(Date.parse(resendAt), Date.now() + RESEND_INTERVAL_MS)).toISOString();

/** Returns a mutation from an E.164 number to `{phone, resendAt}`. */
export const useRequestCode = () => {
  const { i18n } = useTranslation();
  return useMutation({
    mutationFn: async (phone) => {
      const { resendAt } = await requestCode({ phone, language: i18n.language });
      return { phone, resendAt: clampResendTime(resendAt) };
    },
  });
};

export const useVerifyCode = () => useMutation({ mutationFn: verifyCode, onSuccess: startSession });

export const useCreateUser = () => {
  const { i18n } = useTranslation();
  return useMutation({
    mutationFn: (role) => createUser({ role, language: i18n.language }),
    onSuccess: startSession,
  });
};
