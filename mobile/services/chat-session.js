import { startChatSocket } from './chat-socket';
import { startOutboxSender } from './outbox-sender';
import { applyServerFrame } from './server-frames';
import { useAuthStore } from '../stores/auth-store';

/** Connects the socket to the query cache and the outbox. Returns the function that stops it. */
export const startChatSession = ({ apiUrl, token, userId }) => {
  const outboxSender = startOutboxSender(userId);
  const stopChatSocket = startChatSocket({
    url: `${apiUrl.replace(/^http/, 'ws')}/ws`,
    token,
    onFrame: (frame) => {
      // A frame can arrive between a sign-out and the render that stops this session.
      if (useAuthStore.getState().token !== token) return;
      applyServerFrame(frame, userId);
      outboxSender.handleFrame(frame);
    },
  });

  return () => {
    stopChatSocket();
    outboxSender.stop();
  };
};
