import { act, screen, waitFor } from '@testing-library/react-native';

import { CONNECTION_ID, createConnection } from './chat-factories';
import { advanceTime } from './clock';
import { getLatestSocket } from './fake-web-socket';
import { mockApi } from './mock-api';
import { renderScreen } from './render-screen';
import { useChatSession } from '../../hooks/use-chat-session';
import ChatScreen from '../../screens/chat/chat-screen';
import { queryClient } from '../../services/query-client';

export const CONNECTION_URL = `/connections/${CONNECTION_ID}`;
export const MESSAGES_URL = `${CONNECTION_URL}/messages`;

const PAGE_SIZE = 50;
const RENDER_DELAY_MS = 100;

export const mockConnection = (connection) => mockApi.onGet(CONNECTION_URL).reply(200, connection);

/** Serves `messages` with the filters, the order and the page size of the server. */
export const mockMessages = (messages) =>
  mockApi.onGet(MESSAGES_URL).reply(({ params: { after = 0, before = Infinity, cursor } }) => {
    const matches = messages.filter(
      ({ sequenceNumber }) => sequenceNumber > after && sequenceNumber < (cursor ?? before),
    );
    const items = matches.slice(-PAGE_SIZE).reverse();
    const nextCursor = matches.length > PAGE_SIZE ? items.at(-1).sequenceNumber : null;
    return [200, { items, nextCursor }];
  });

// React Query notifies components in a later task, and FlashList lays out in the frame after it.
const waitForRender = async () => {
  await advanceTime(RENDER_DELAY_MS);
  await advanceTime(RENDER_DELAY_MS);
};

export const waitForRequests = async () => {
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
  await waitForRender();
};

export const emitFrame = async (frame) => {
  await act(async () => getLatestSocket().emitFrame(frame));
  await waitForRender();
};

export const completeHandshake = async () => {
  await act(async () => getLatestSocket().emitReady());
  await waitForRequests();
};

/** Renders `Screen` with a chat session whose socket is ready, unless `isOnline` is false. */
export const renderWithChatSession = async (Screen, { isOnline = true, ...options } = {}) => {
  const ScreenWithSession = (props) => {
    useChatSession();
    return <Screen {...props} />;
  };

  const result = await renderScreen(ScreenWithSession, { isOnline, ...options });
  if (isOnline) await completeHandshake();
  return result;
};

export const renderChat = ({
  Screen = ChatScreen,
  connection = createConnection(),
  messages = [],
  ...options
} = {}) => {
  mockConnection(connection);
  mockMessages(messages);
  return renderWithChatSession(Screen, { params: { connectionId: CONNECTION_ID }, ...options });
};

export const getComposer = () => screen.getByLabelText('Write a message');
