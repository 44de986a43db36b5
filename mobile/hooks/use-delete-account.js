import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteAccount } from '../services/auth-service';
import { showToast } from '../stores/toast-store';

export const useDeleteAccount = () => {
  const { t } = useTranslation();

  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('settings.deletion.done')),
  });
};
