import { focusManager, onlineManager } from '@tanstack/react-query';

import { sendFrame, startChatSocket } from '../../services/chat-socket';
import { getLatestSocket, getSockets } from '../support/fake-web-socket';

const SOCKET_URL = 'ws://api.test/ws';
const onFrame = jest.fn();
let stopChatSocket;

/** Closes the socket from the server's side and returns the delay until the next one opens. */
const measureReconnectDelay = () => {
  const closedAt = Date.now();
  getLatestSocket().emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
};

const returnToForeground = () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
};

beforeEach(() => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  stopChatSocket = startChatSocket({ url: SOCKET_URL, token: 'test-token', onFrame });
});

afterEach(() => {
  stopChatSocket();
  Math.random.mockRestore();
});

describe('the handshake', () => {
  it('sends the token in the first frame and not in the URL', () => {
    getLatestSocket().emitReady();

    expect(getLatestSocket()).toMatchObject({
      url: SOCKET_URL,
      sentFrames: [{ type: 'auth', token: 'test-token' }],
    });
  });

  it('sends no frame before the server is ready', () => {
    expect(sendFrame({ type: 'read' })).toBe(false);
    expect(getLatestSocket().sentFrames).toEqual([]);
  });

  it('closes a socket that is not ready after 20 seconds', () => {
    jest.advanceTimersByTime(20_000);

    expect(getLatestSocket().isClosed).toBe(true);
  });
});

describe('reconnecting', () => {
  it('doubles the delay up to 30 seconds', () => {
    const delays = Array.from({ length: 7 }, measureReconnectDelay);

    expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  it.each([
    [0, 500],
    [0.5, 750],
  ])('applies the random value %d as jitter', (randomValue, expectedDelay) => {
    Math.random.mockReturnValue(randomValue);

    expect(measureReconnectDelay()).toBe(expectedDelay);
  });

  it('resets the delay after a successful handshake', () => {
    Array.from({ length: 3 }, measureReconnectDelay);

    getLatestSocket().emitReady();

    expect(measureReconnectDelay()).toBe(1000);
  });

  it('skips the delay when the app returns to the foreground', () => {
    getLatestSocket().emitClose();

    returnToForeground();

    expect(getSockets()).toHaveLength(2);
  });

  it('opens a socket as soon as the network returns', () => {
    onlineManager.setOnline(false);

    onlineManager.setOnline(true);

    expect(getSockets()).toHaveLength(2);
  });

  it.each([
    ['going offline', () => onlineManager.setOnline(false)],
    ['stopping', () => stopChatSocket()],
  ])('leaves no socket open after %s', (_, interruptSocket) => {
    getLatestSocket().emitReady();

    interruptSocket();
    jest.advanceTimersByTime(120_000);

    expect(getSockets()).toMatchObject([{ isClosed: true }]);
  });
});

describe('half-open detection', () => {
  beforeEach(() => getLatestSocket().emitReady());

  it('replaces a socket that does not answer a ping', () => {
    jest.advanceTimersByTime(25_000 + 10_000 + 1000);

    expect(getSockets()).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  it('keeps a socket that answers a ping', () => {
    jest.advanceTimersByTime(25_000);

    getLatestSocket().emitFrame({ type: 'pong' });
    jest.advanceTimersByTime(20_000);

    expect(getSockets()).toMatchObject([{ isClosed: false }]);
  });

  it('sends a ping when the app returns to the foreground', () => {
    returnToForeground();

    expect(getLatestSocket().getSentFrames('ping')).toHaveLength(1);
  });

  it('ignores a late frame of a replaced socket', () => {
    const [firstSocket] = getSockets();
    jest.advanceTimersByTime(36_000);

    firstSocket.emitFrame({ type: 'phone.revealed' });

    expect(onFrame).not.toHaveBeenCalledWith({ type: 'phone.revealed' });
  });
});
