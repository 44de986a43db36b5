import { Image } from 'expo-image';

import { clearCache, startCachePersistence } from './cache-persistence';
import { queryClient } from './query-client';
import { deleteToken, readToken, writeToken } from './token-storage';
import { QUERY_KEYS } from '../constants/query-keys';
import { useAuthStore } from '../stores/auth-store';
import { resetChatStore } from '../stores/chat-store';
import { deleteOtherOutboxes, unloadOutbox } from '../stores/outbox-store';

/** Phones are often shared, so nothing of one session may appear in the next. */
const clearUserData = async () => {
  resetChatStore();
  await Promise.all([clearCache(), unloadOutbox(), Image.clearDiskCache()]);
};

/** Starts a session from a sign-in result. A null `user` means that `token` is for registration. */
export const startSession = async ({ token, user }) => {
  await clearUserData();
  await writeToken(token);
  if (!user) {
    useAuthStore.setState({ status: 'registering', token });
    return;
  }

  await deleteOtherOutboxes(user.id);
  await startCachePersistence(user.id);
  queryClient.setQueryData(QUERY_KEYS.me, user);
  useAuthStore.setState({
    status: 'signedIn',
    token,
    userId: user.id,
    isVerificationStepDone: user.verification !== 'none',
  });
};

/**
 * Ends the session on this device, and keeps its unsent messages for the same user's next one.
 * `signOut` in auth-service.js also deletes them and revokes the token.
 */
export const endSession = async (status = 'signedOut') => {
  useAuthStore.setState({ status, token: null, userId: null });
  await Promise.all([clearUserData(), deleteToken()]);
};

export const restoreSession = async () => {
  await useAuthStore.persist.rehydrate();
  const { status, userId } = useAuthStore.getState();
  // The iOS keychain outlives an uninstall, so a token counts only with its AsyncStorage status.
  if (status !== 'signedIn' && status !== 'registering') return endSession(status);

  const token = await readToken();
  if (!token) return endSession('expired');

  if (userId) await startCachePersistence(userId);
  useAuthStore.setState({ token });
};
