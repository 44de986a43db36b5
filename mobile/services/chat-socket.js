import { focusManager, onlineManager } from '@tanstack/react-query';

import { openHeartbeatSocket } from './heartbeat-socket';
import { setSocketReady, useChatStore } from '../stores/chat-store';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

let socket = null;

/** The jitter keeps the clients of a restarted server from reconnecting at the same time. */
const getReconnectDelay = (failureCount) =>
  Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount) * (0.5 + Math.random() / 2);

/** Returns false, and sends nothing, unless the socket is ready. */
export const sendFrame = (frame) => {
  const { isSocketReady } = useChatStore.getState();
  if (isSocketReady) socket.sendFrame(frame);
  return isSocketReady;
};

/** Keeps a socket to `url` open while the device is online. Returns the function that stops it. */
export const startChatSocket = ({ url, token, onFrame }) => {
  let failureCount = 0;
  let reconnectTimer;

  const handleFrame = (frame) => {
    if (frame.type === 'ready') {
      failureCount = 0;
      setSocketReady(true);
    }
    onFrame(frame);
  };

  const handleClose = () => {
    socket = null;
    setSocketReady(false);
    reconnectTimer = setTimeout(openSocket, getReconnectDelay(failureCount));
    failureCount += 1;
  };

  const openSocket = () => {
    clearTimeout(reconnectTimer);
    socket = openHeartbeatSocket({ url, token, onFrame: handleFrame, onClose: handleClose });
  };

  const closeSocket = () => {
    socket?.close();
    clearTimeout(reconnectTimer);
  };

  const checkSocket = () => {
    if (!onlineManager.isOnline()) closeSocket();
    else if (socket) socket.sendPing();
    else openSocket();
  };

  const unsubscribeFromNetwork = onlineManager.subscribe(checkSocket);
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && checkSocket());
  checkSocket();

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    closeSocket();
  };
};
