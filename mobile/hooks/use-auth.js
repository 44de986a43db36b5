import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestCode, verifyCode } from '../services/auth-service';
import { startSession } from '../services/session-service';
import { createUser } from '../services/user-service';

export const useRequestCode = () => {
  const { i18n } = useTranslation();
  return useMutation({ mutationFn: (phone) => requestCode({ phone, language: i18n.language }) });
};

export const useVerifyCode = () => useMutation({ mutationFn: verifyCode, onSuccess: startSession });

export const useCreateUser = () => {
  const { i18n } = useTranslation();
  return useMutation({
    mutationFn: (role) => createUser({ role, language: i18n.language }),
    onSuccess: startSession,
  });
};
