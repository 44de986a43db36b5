import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { endSession } from '../services/session-service';
import { deleteMe } from '../services/user-service';
import { showToast } from '../stores/toast-store';

// apiClient rejects a 2xx response in this way when the session has ended before it arrives.
const isLateSuccess = (error) => error.code === 'invalid_token' && error.status === undefined;

const deleteAccount = async () => {
  try {
    await deleteMe();
  } catch (error) {
    // The deletion closes the chat socket, which can end the session before the response.
    if (!isLateSuccess(error)) throw error;
  }
  await endSession();
};

export const useDeleteAccount = () => {
  const { t } = useTranslation();

  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('settings.deletion.done')),
  });
};
