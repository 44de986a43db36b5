const IDLE_TIMEOUT_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const HANDSHAKE_TIMEOUT_MS = 20_000;

/**
 * Opens one authenticated WebSocket. A mobile network can drop a connection without closing it,
 * so a socket that does not answer in time is closed. No callback runs after `onClose`.
 */
export const openHeartbeatSocket = ({ url, token, onFrame, onClose }) => {
  const webSocket = new WebSocket(url);
  let isAwaitingResponse = true;
  let timer;

  const sendFrame = (frame) => webSocket.send(JSON.stringify(frame));

  const restartTimer = (callback, delayMs) => {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };

  // A half-open socket reports `close` only after minutes, so this does not wait for the event.
  const close = () => {
    clearTimeout(timer);
    webSocket.onopen = null;
    webSocket.onmessage = null;
    webSocket.onclose = null;
    webSocket.close();
    onClose();
  };

  const sendPing = () => {
    if (isAwaitingResponse) return;
    isAwaitingResponse = true;
    sendFrame({ type: 'ping' });
    restartTimer(close, RESPONSE_TIMEOUT_MS);
  };

  webSocket.onopen = () => sendFrame({ type: 'auth', token });
  webSocket.onclose = close;
  webSocket.onmessage = ({ data }) => {
    isAwaitingResponse = false;
    restartTimer(sendPing, IDLE_TIMEOUT_MS);
    onFrame(JSON.parse(data));
  };
  restartTimer(close, HANDSHAKE_TIMEOUT_MS);

  return { sendFrame, sendPing, close };
};
