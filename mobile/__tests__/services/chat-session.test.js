import AsyncStorage from '@react-native-async-storage/async-storage';

import { startChatSession } from '../../services/chat-session';
import { queryClient } from '../../services/query-client';
import { endSession } from '../../services/session-service';
import { configureTokenStorage } from '../../services/token-storage';
import { useAuthStore } from '../../stores/auth-store';
import { getDraft, setDraft } from '../../stores/chat-store';
import { enqueueMessage, requeueMessage, useOutboxStore } from '../../stores/outbox-store';
import { CONNECTION_ID, createMessage, MY_USER_ID } from '../support/chat-factories';
import { createFakePlatform } from '../support/fake-platform';
import { getLatestSocket, installFakeWebSocket } from '../support/fake-web-socket';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

let stopChatSession;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const startApp = (userId = MY_USER_ID) => {
  const session = { token: `token-of-${userId}`, userId };
  useAuthStore.setState({ status: 'signedIn', ...session });
  stopChatSession = startChatSession({ apiUrl: 'https://api.test', ...session });
};

const restartApp = (userId) => {
  stopChatSession();
  useOutboxStore.setState({ messages: [] });
  startApp(userId);
};

const completeHandshake = async () => {
  getLatestSocket().emitReady();
  await flushPromises();
};

const emitFrame = async (frame) => {
  getLatestSocket().emitFrame(frame);
  await flushPromises();
};

const advanceTimeWithHeartbeat = async (durationMs) => {
  await jest.advanceTimersByTimeAsync(durationMs / 2);
  await emitFrame({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(durationMs / 2);
};

const enqueueBody = (body, connectionId = CONNECTION_ID) =>
  enqueueMessage({ connectionId, senderId: MY_USER_ID, body });

const getOutbox = () => useOutboxStore.getState().messages;
const getSendFrames = () => getLatestSocket().getSentFrames('message.send');
const getSentBodies = () => getSendFrames().map((frame) => frame.body);

const acknowledgeLastMessage = () => {
  const { clientId } = getSendFrames().at(-1);
  const message = createMessage(getSendFrames().length, { clientId, senderId: MY_USER_ID });
  return emitFrame({ type: 'message.new', message });
};

const refuseLastMessage = (error, retryAt) =>
  emitFrame({ type: 'error', error, retryAt, clientId: getSendFrames().at(-1).clientId });

beforeEach(() => {
  jest.useFakeTimers();
  installFakeWebSocket();
  configureTokenStorage(createFakePlatform().secureStore);
  startApp();
});

afterEach(() => {
  stopChatSession();
  jest.useRealTimers();
});

it('uses an encrypted socket for an HTTPS API', () => {
  expect(getLatestSocket().url).toBe('wss://api.test/ws');
});

describe('sending', () => {
  beforeEach(completeHandshake);

  it('sends no message that could not be stored', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(enqueueBody('1')).rejects.toThrow('SQLITE_FULL');
    await enqueueBody('2');

    expect(getSentBodies()).toEqual(['2']);
  });

  it('keeps one message per connection in flight', async () => {
    await Promise.all([enqueueBody('a1', 'a'), enqueueBody('a2', 'a'), enqueueBody('b1', 'b')]);

    expect(getSentBodies()).toEqual(['a1', 'b1']);
  });

  it('does not send an acknowledged message after a restart', async () => {
    await enqueueBody('1');
    await acknowledgeLastMessage();

    restartApp();
    await completeHandshake();

    expect(getSentBodies()).toEqual([]);
  });

  it('repeats the same frame a week after a lost acknowledgement', async () => {
    await enqueueBody('1');
    const firstFrames = getSendFrames();

    jest.setSystemTime(Date.now() + WEEK_MS);
    restartApp();
    await completeHandshake();

    expect(getSendFrames()).toEqual(firstFrames);
  });

  it('repeats an unanswered message on the next socket', async () => {
    await enqueueBody('1');

    getLatestSocket().emitClose();
    await jest.advanceTimersByTimeAsync(1000);
    await completeHandshake();

    expect(getSentBodies()).toEqual(['1']);
  });

  it('does not take a message of the other user with the same clientId as acknowledgement', async () => {
    await enqueueBody('1');
    const [{ clientId }] = getSendFrames();

    await emitFrame({ type: 'message.new', message: createMessage(1, { clientId }) });

    expect(getOutbox()).toHaveLength(1);
  });
});

describe('a restart', () => {
  it('sends queued 1, 2, 3 before a 4 that is typed during the reconnect', async () => {
    await Promise.all(['1', '2', '3'].map((body) => enqueueBody(body)));

    restartApp();
    enqueueBody('4');
    await completeHandshake();
    while (getOutbox().length > 0) await acknowledgeLastMessage();

    expect(getSentBodies()).toEqual(['1', '2', '3', '4']);
  });

  it('keeps the order when the clock moved backwards between two messages', async () => {
    await enqueueBody('1');
    jest.setSystemTime(Date.now() - WEEK_MS);
    await enqueueBody('2');

    restartApp();
    await flushPromises();

    expect(getOutbox()).toMatchObject([{ body: '1' }, { body: '2' }]);
  });

  it('does not load the outbox of another user', async () => {
    await enqueueBody('1');

    restartApp('next-user-id');
    await completeHandshake();

    expect(getSentBodies()).toEqual([]);
  });
});

describe('a refusal', () => {
  beforeEach(async () => {
    await completeHandshake();
    await enqueueBody('1');
  });

  it.each([
    ['the same chat', CONNECTION_ID],
    ['another chat', 'other-connection-id'],
  ])('does not block a message in %s', async (_, connectionId) => {
    await refuseLastMessage('connection_not_active');

    await enqueueBody('2', connectionId);

    expect(getSentBodies()).toEqual(['1', '2']);
  });

  it('is kept across a restart', async () => {
    await refuseLastMessage('connection_not_active');

    restartApp();
    await completeHandshake();

    expect(getOutbox()).toMatchObject([{ body: '1', errorCode: 'connection_not_active' }]);
    expect(getSentBodies()).toEqual([]);
  });

  it('lets the user send the message again with the same clientId', async () => {
    await refuseLastMessage('connection_not_active');

    await requeueMessage(getOutbox()[0]);

    const [firstFrame] = getSendFrames();
    expect(getSendFrames()).toEqual([firstFrame, firstFrame]);
  });

  it.each([
    ['at retryAt', 20_000, 20_000],
    ['after a minute when the clock is behind', WEEK_MS, 60_000],
    ['after a second when the clock is ahead', -WEEK_MS, 1000],
  ])('by the rate limit is retried %s', async (_, retryOffsetMs, expectedDelayMs) => {
    await refuseLastMessage('message_limit', new Date(Date.now() + retryOffsetMs).toISOString());
    await enqueueBody('2');

    await advanceTimeWithHeartbeat(expectedDelayMs - 2);
    expect(getSentBodies()).toEqual(['1']);
    await advanceTimeWithHeartbeat(2);
    expect(getSentBodies()).toEqual(['1', '1']);
  });
});

describe('the session', () => {
  beforeEach(completeHandshake);

  it.each([
    ['account_suspended', 'suspended'],
    ['invalid_token', 'expired'],
    ['service_unavailable', 'signedIn'],
  ])('after the error %s has the status %s', async (error, expectedStatus) => {
    await emitFrame({ type: 'error', error });

    expect(useAuthStore.getState().status).toBe(expectedStatus);
  });

  it('caches no frame that arrives after a suspension', async () => {
    await emitFrame({ type: 'error', error: 'account_suspended' });

    await emitFrame({ type: 'message.new', message: createMessage(1) });

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  it('leaves no stored message when it ends during a write', async () => {
    await Promise.all([enqueueBody('1'), endSession()]);

    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^outbox/));
  });

  it('leaves no draft when it ends', async () => {
    setDraft(CONNECTION_ID, 'Selam');

    await endSession();

    expect(getDraft(CONNECTION_ID)).toBe('');
  });

  it.each([
    ['user.updated', ['me']],
    ['user.updated', ['verification', 'status']],
    ['ready', ['verification', 'status']],
    ['ready', ['users', 'user-id']],
    ['ready', ['posts', 'post-id']],
  ])('on %s invalidates the query %j', async (type, queryKey) => {
    queryClient.setQueryData(queryKey, {});

    await emitFrame({ type });

    expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
  });
});
