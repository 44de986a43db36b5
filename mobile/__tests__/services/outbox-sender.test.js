import AsyncStorage from '@react-native-async-storage/async-storage';

import { requeueMessage } from '../../stores/outbox-store';
import { CONNECTION_ID, createMessage, MY_USER_ID } from '../support/chat-factories';
import {
  completeHandshake,
  emitFrame,
  enqueueBody,
  flushPromises,
  getOutbox,
  refuseLastMessage,
  restartApp,
  startApp,
  stopApp,
} from '../support/chat-session';
import { getLatestSocket, getSendFrames, getSentBodies } from '../support/fake-web-socket';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const advanceTimeWithHeartbeat = async (durationMs) => {
  await jest.advanceTimersByTimeAsync(durationMs / 2);
  await emitFrame({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(durationMs / 2);
};

const acknowledgeLastMessage = () => {
  const { clientId } = getSendFrames().at(-1);
  const message = createMessage(getSendFrames().length, { clientId, senderId: MY_USER_ID });
  return emitFrame({ type: 'message.new', message });
};

beforeEach(() => {
  startApp();
});

afterEach(stopApp);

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
