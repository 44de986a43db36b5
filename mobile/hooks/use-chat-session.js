import { useEffect } from 'react';

import { usePlatform } from '../platform/platform-context';
import { startChatSession } from '../services/chat-session';
import { useAuthStore } from '../stores/auth-store';

export const useChatSession = () => {
  const { apiUrl } = usePlatform();
  const token = useAuthStore((state) => state.token);
  const userId = useAuthStore((state) => state.userId);

  useEffect(() => {
    if (token) return startChatSession({ apiUrl, token, userId });
  }, [apiUrl, token, userId]);
};
