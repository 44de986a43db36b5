import { screen } from '@testing-library/react-native';

import ConnectionsScreen from '../../../screens/connections/connections-screen';
import {
  CONNECTION_ID,
  createConnection,
  createMessage,
  createRequest,
  OTHER_USER_ID,
} from '../../support/chat-factories';
import { createPage } from '../../support/factories';
import { getButton } from '../../support/interactions';
import { createRefusal, mockApi } from '../../support/mock-api';
import {
  CONNECTION_URL,
  emitFrame,
  renderWithChatSession,
  waitForRequests,
} from '../../support/render-chat';
import { getCurrentRoute, setOnline } from '../../support/render-screen';

const mockLists = (lists) =>
  mockApi.onGet('/connections').reply(({ params }) => [200, createPage(lists[params.view] ?? [])]);

const renderView = (view, lists = {}) => {
  mockLists(lists);
  return renderWithChatSession(ConnectionsScreen, { params: { view } });
};

it.each([
  ['incoming', 'No requests yet'],
  ['sent', 'No requests waiting'],
  ['active', 'No open chats'],
])('explains an empty %s list', async (view, expectedTitle) => {
  await renderView(view);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it.each([
  ['an incoming request', 'incoming', { incoming: [createRequest()] }],
  ['a sent request', 'sent', { sent: [createRequest({ isRequester: true })] }],
  [
    'a past chat',
    'active',
    { past: [createConnection({ state: 'ended', isProfileVisible: false })] },
  ],
])('offers Report and Block for %s', async (_, view, lists) => {
  const { user } = await renderView(view, lists);

  await user.press(getButton('More options for Hanna T.'));

  expect(getButton('Report')).toBeEnabled();
  expect(getButton('Block')).toBeEnabled();
});

describe('Incoming', () => {
  const renderIncoming = () => renderView('incoming', { incoming: [createRequest()] });

  it.each(['Cooking', '4,000–6,000 birr', 'Bole · 3 km', 'Answer within 13 days'])(
    'shows "%s" on a request',
    async (text) => {
      await renderIncoming();

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it("opens the requester's profile", async () => {
    const { user } = await renderIncoming();

    await user.press(screen.getByText('Hanna T.'));

    expect(getCurrentRoute()).toEqual({
      name: 'ProfileDetail',
      params: { userId: OTHER_USER_ID, postId: 'post-id' },
    });
  });

  it('shows a request that arrives live', async () => {
    await renderView('incoming');
    mockLists({ incoming: [createRequest()] });

    await emitFrame({ type: 'connection.updated', connection: createRequest() });
    await waitForRequests();

    expect(getButton('Accept')).toBeOnTheScreen();
  });

  it('counts a request that arrives live', async () => {
    await renderView('sent');
    mockApi
      .onGet('/me/badge-counts')
      .reply(200, { incomingRequestCount: 1, unreadMessageCount: 0 });

    await emitFrame({ type: 'connection.updated', connection: createRequest() });
    await waitForRequests();

    expect(screen.getByRole('tab', { name: /Incoming/ })).toHaveTextContent('Incoming1');
  });

  it('opens the chat after Accept', async () => {
    mockApi.onPost(`${CONNECTION_URL}/accept`).reply(200, createConnection());
    const { user } = await renderIncoming();

    await user.press(getButton('Accept'));
    await waitForRequests();

    expect(getCurrentRoute()).toEqual({ name: 'Chat', params: { connectionId: CONNECTION_ID } });
  });

  it('explains that a request expired before Accept', async () => {
    mockApi.onPost(`${CONNECTION_URL}/accept`).reply(409, createRefusal('request_not_pending'));
    const { user } = await renderIncoming();
    mockLists({});

    await user.press(getButton('Accept'));
    await waitForRequests();

    expect(screen.getByText('This request is no longer open.')).toBeOnTheScreen();
  });

  it('removes a request that expired before Accept', async () => {
    mockApi.onPost(`${CONNECTION_URL}/accept`).reply(409, createRefusal('request_not_pending'));
    const { user } = await renderIncoming();
    mockLists({});

    await user.press(getButton('Accept'));
    await waitForRequests();

    expect(screen.queryByText('Hanna T.')).not.toBeOnTheScreen();
  });

  it('disables Accept offline, with the reason', async () => {
    await renderIncoming();

    await setOnline(false);

    expect(getButton('Accept')).toBeDisabled();
    expect(screen.getByText('You need internet for this.')).toBeOnTheScreen();
  });
});

it.each([
  { view: 'incoming', action: 'decline', label: 'Decline' },
  { view: 'sent', action: 'withdraw', label: 'Withdraw' },
])('removes a request after a confirmed $action', async ({ view, action, label }) => {
  mockApi.onPost(`${CONNECTION_URL}/${action}`).reply(() => {
    mockLists({});
    return [200, createConnection({ state: 'withdrawn' })];
  });
  const { user } = await renderView(view, {
    [view]: [createRequest({ isRequester: view === 'sent' })],
  });

  await user.press(getButton(label));
  await user.press(getButton(`${label} request`));
  await waitForRequests();

  expect(screen.queryByText('Hanna T.')).not.toBeOnTheScreen();
});

it('shows the days left on the Sent tab', async () => {
  const { user } = await renderView('active', { sent: [createRequest({ isRequester: true })] });

  await user.press(screen.getByRole('tab', { name: 'Sent' }));
  await waitForRequests();

  expect(screen.getByText('13 days left for an answer')).toBeOnTheScreen();
});

describe('Active', () => {
  it('shows a live message with the unread count', async () => {
    const message = createMessage(2, { body: 'Can we meet?', readAt: null });
    await renderView('active', { active: [createConnection()] });
    mockLists({ active: [createConnection({ lastMessage: message, unreadCount: 2 })] });

    await emitFrame({ type: 'message.new', message });
    await waitForRequests();

    expect(screen.getByText('Can we meet?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unread messages: 2')).toBeOnTheScreen();
  });

  it.each([
    ['active', createConnection()],
    ['past', createConnection({ state: 'ended' })],
  ])('opens a chat of the %s list', async (listName, connection) => {
    const { user } = await renderView('active', { [listName]: [connection] });

    await user.press(getButton(/Cooking/));

    expect(getCurrentRoute()).toEqual({ name: 'Chat', params: { connectionId: CONNECTION_ID } });
  });

  it('offers a review for a past connection that lasted 24 hours', async () => {
    const connection = createConnection({ state: 'ended', reviewOpensAt: '2020-01-05T10:00:00Z' });
    const { user } = await renderView('active', { past: [connection] });

    await user.press(getButton('Write a review'));

    expect(getCurrentRoute()).toEqual({ name: 'Review', params: { connectionId: CONNECTION_ID } });
  });
});
