import { useTranslation } from 'react-i18next';

import { useAuthStore } from '../stores/auth-store';
import { appendToDraft, getDraft, setDraft, useChatStore } from '../stores/chat-store';
import { enqueueMessage } from '../stores/outbox-store';
import { showErrorToast } from '../stores/toast-store';

export const useDraft = (connectionId) => {
  const { t } = useTranslation();
  const senderId = useAuthStore((state) => state.userId);
  const draft = useChatStore((state) => state.drafts[connectionId] ?? '');

  // Reads and clears the store synchronously, so that a double tap sends one message.
  const sendDraft = async () => {
    const body = getDraft(connectionId).trim();
    if (!body) return;

    setDraft(connectionId, '');
    try {
      await enqueueMessage({ connectionId, senderId, body });
    } catch {
      appendToDraft(connectionId, body);
      showErrorToast(t('chat.composer.storageError'));
    }
  };

  return {
    draft,
    changeDraft: (text) => setDraft(connectionId, text),
    sendDraft,
  };
};
