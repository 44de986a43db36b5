import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppLockedContext } from '../../../hooks/use-is-app-locked';
import { navigationRef } from '../../../navigation/navigation-ref';
import ChatScreen from '../../../screens/chat/chat-screen';
import {
  CONNECTION_ID,
  createMessage,
  createMessages,
  MY_USER_ID,
} from '../../support/chat-factories';
import { getLatestSocket } from '../../support/fake-web-socket';
import { getButton } from '../../support/interactions';
import { deferResponse, mockApi } from '../../support/mock-api';
import {
  completeHandshake,
  emitFrame,
  MESSAGES_URL,
  mockMessages,
  renderChat,
  waitForRequests,
} from '../../support/render-chat';
import { setOnline } from '../../support/render-screen';

// FlashList recycles its cells, so their order in the tree is not their order on the screen.
const getCellTop = (element) =>
  StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent);

const getShownNumbers = () =>
  screen
    .getAllByText(/^Message \d+$/)
    .sort((a, b) => getCellTop(a) - getCellTop(b))
    .map(({ props }) => Number(props.children.split(' ')[1]));

const getReadNumbers = () =>
  getLatestSocket()
    .getSentFrames('read')
    .map((frame) => frame.sequenceNumber);

const emitUnreadMessage = (sequenceNumber) =>
  emitFrame({ type: 'message.new', message: createMessage(sequenceNumber, { readAt: null }) });

const setForeground = (isInForeground) => act(async () => focusManager.setFocused(isInForeground));

describe('the history', () => {
  it('separates days at midnight in Ethiopia', async () => {
    await renderChat({
      messages: [
        createMessage(1, { sentAt: '2020-03-01T20:59:00Z' }),
        createMessage(2, { sentAt: '2020-03-01T21:00:00Z' }),
        createMessage(3, { sentAt: '2020-03-02T08:00:00Z' }),
      ],
    });

    const separators = screen.getAllByText(/March 2020/).map(({ props }) => props.children);
    expect(separators).toEqual([expect.stringMatching(/^1\s/), expect.stringMatching(/^2\s/)]);
  });

  it('shows missed 5 and 6 in order when 7 arrives live', async () => {
    await renderChat({ messages: createMessages(1, 4) });
    mockMessages(createMessages(1, 7));

    await emitFrame({ type: 'message.new', message: createMessage(7) });
    await waitForRequests();

    expect(getShownNumbers()).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  it('catches up after a reconnect', async () => {
    await renderChat({ messages: createMessages(1, 2) });
    await setOnline(false);
    mockMessages(createMessages(1, 4));

    await setOnline(true);
    await completeHandshake();

    expect(getShownNumbers()).toEqual([1, 2, 3, 4]);
  });

  it('shows a repeated frame once', async () => {
    await renderChat();

    await emitUnreadMessage(1);
    await emitUnreadMessage(1);

    expect(getShownNumbers()).toEqual([1]);
  });

  it('loads earlier messages up to the start of the chat', async () => {
    const { user } = await renderChat({ messages: createMessages(1, 60) });

    await user.press(getButton('Show earlier messages'));
    await waitForRequests();

    expect(mockApi.history.get.at(-1).params.before).toBe(11);
    expect(screen.queryByText('Show earlier messages')).not.toBeOnTheScreen();
  });

  it('offers a retry when earlier messages fail to load', async () => {
    const { user } = await renderChat({ messages: createMessages(1, 60) });
    mockApi.onGet(MESSAGES_URL).networkError();

    await user.press(getButton('Show earlier messages'));

    expect(await screen.findByText(/could not reach Wabi/)).toBeOnTheScreen();
    expect(getButton('Show earlier messages')).toBeEnabled();
  });

  it('marks own messages as read up to the number of a receipt', async () => {
    await renderChat({ messages: createMessages(1, 3, { senderId: MY_USER_ID, readAt: null }) });

    await emitFrame({ type: 'message.read', connectionId: CONNECTION_ID, sequenceNumber: 2 });

    expect(screen.getAllByLabelText('Read')).toHaveLength(2);
    expect(screen.getAllByLabelText('Sent')).toHaveLength(1);
  });
});

describe('a read receipt', () => {
  it('is sent once for the newest unread message', async () => {
    await renderChat({ messages: createMessages(1, 3, { readAt: null }) });

    expect(getReadNumbers()).toEqual([3]);
  });

  it.each([
    ['the app is in the background', () => setForeground(false)],
    ['another screen covers the chat', () => act(async () => navigationRef.navigate('Report'))],
  ])('is not sent while %s', async (_, hideChat) => {
    await renderChat();
    await hideChat();

    await emitUnreadMessage(1);

    expect(getReadNumbers()).toEqual([]);
  });

  it('is not sent while the app is locked', async () => {
    const LockedChatScreen = (props) => (
      <AppLockedContext value>
        <ChatScreen {...props} />
      </AppLockedContext>
    );
    await renderChat({ Screen: LockedChatScreen });

    await emitUnreadMessage(1);

    expect(getReadNumbers()).toEqual([]);
  });

  it('is sent when the app returns to the foreground', async () => {
    await renderChat();
    await setForeground(false);
    await emitUnreadMessage(1);

    await setForeground(true);
    await waitForRequests();

    expect(getReadNumbers()).toEqual([1]);
  });

  it('is not sent while earlier messages are missing', async () => {
    await renderChat({ messages: createMessages(1, 4) });
    deferResponse(mockApi.onGet(MESSAGES_URL));

    await emitUnreadMessage(7);

    expect(getReadNumbers()).toEqual([]);
  });
});
