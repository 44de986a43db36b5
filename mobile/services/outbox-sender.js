import { sendFrame } from './chat-socket';
import {
  loadOutbox,
  markMessageRefused,
  removeMessage,
  useOutboxStore,
} from '../stores/outbox-store';

const MIN_PAUSE_MS = 1000;
const RATE_LIMIT_WINDOW_MS = 60_000;

/** The bounds apply when the device's clock differs from the server's. */
const getPauseDuration = (retryAt) =>
  Math.min(RATE_LIMIT_WINDOW_MS, Math.max(MIN_PAUSE_MS, Date.parse(retryAt) - Date.now()));

/** Returns the oldest message of each connection that the server has not refused. */
const getNextMessages = () => {
  const messagesByConnectionId = new Map();
  for (const message of useOutboxStore.getState().messages) {
    if (!message.errorCode && !messagesByConnectionId.has(message.connectionId)) {
      messagesByConnectionId.set(message.connectionId, message);
    }
  }
  return messagesByConnectionId.values();
};

/**
 * Sends the outbox of `userId`, one message per connection at a time. A message is repeated on each
 * new socket until the server answers it, and the server stores a `clientId` once.
 */
export const startOutboxSender = (userId) => {
  const inFlightClientIds = new Set();
  let pauseTimer = null;

  const sendNextMessages = () => {
    if (pauseTimer) return;
    for (const { connectionId, clientId, body } of getNextMessages()) {
      if (inFlightClientIds.has(clientId)) continue;
      const isSent = sendFrame({ type: 'message.send', connectionId, clientId, body });
      if (isSent) inFlightClientIds.add(clientId);
    }
  };

  const pauseUntil = (retryAt) => {
    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(() => {
      pauseTimer = null;
      sendNextMessages();
    }, getPauseDuration(retryAt));
  };

  const handleAcknowledgement = async (message) => {
    await removeMessage(message);
    inFlightClientIds.delete(message.clientId);
  };

  const handleRefusal = async ({ clientId, error, retryAt }) => {
    if (error === 'message_limit') pauseUntil(retryAt);
    else await markMessageRefused(clientId, error);
    inFlightClientIds.delete(clientId);
  };

  const handleFrame = (frame) => {
    if (frame.type === 'ready') {
      inFlightClientIds.clear();
      sendNextMessages();
    } else if (frame.type === 'message.new' && frame.message.senderId === userId) {
      handleAcknowledgement(frame.message);
    } else if (frame.type === 'error' && frame.clientId) {
      handleRefusal(frame);
    }
  };

  const unsubscribeFromOutbox = useOutboxStore.subscribe(sendNextMessages);
  loadOutbox(userId);

  const stop = () => {
    unsubscribeFromOutbox();
    clearTimeout(pauseTimer);
  };

  return { handleFrame, stop };
};
