import { CONNECTION_ID, MY_USER_ID } from './chat-factories';
import { getLatestSocket, getSendFrames } from './fake-web-socket';
import { startChatSession } from '../../services/chat-session';
import { useAuthStore } from '../../stores/auth-store';
import { enqueueMessage, useOutboxStore } from '../../stores/outbox-store';

let stopChatSession;

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

export const startApp = (userId = MY_USER_ID) => {
  const session = { token: `token-of-${userId}`, userId };
  useAuthStore.setState({ status: 'signedIn', ...session });
  stopChatSession = startChatSession({ apiUrl: 'https://api.test', ...session });
};

export const stopApp = () => stopChatSession();

export const restartApp = (userId) => {
  stopChatSession();
  useOutboxStore.setState({ messages: [] });
  startApp(userId);
};

export const completeHandshake = async () => {
  getLatestSocket().emitReady();
  await flushPromises();
};

export const emitFrame = async (frame) => {
  getLatestSocket().emitFrame(frame);
  await flushPromises();
};

export const enqueueBody = (body, connectionId = CONNECTION_ID) =>
  enqueueMessage({ connectionId, senderId: MY_USER_ID, body });

export const getOutbox = () => useOutboxStore.getState().messages;

export const refuseLastMessage = (error, retryAt) =>
  emitFrame({ type: 'error', error, retryAt, clientId: getSendFrames().at(-1).clientId });
