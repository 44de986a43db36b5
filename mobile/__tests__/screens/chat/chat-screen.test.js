import { screen } from '@testing-library/react-native';

import {
  CONNECTION_ID,
  createConnection,
  createMessage,
  createOtherUser,
  createRequest,
  OTHER_USER_ID,
} from '../../support/chat-factories';
import { createMe } from '../../support/factories';
import { getButton } from '../../support/interactions';
import { mockApi } from '../../support/mock-api';
import {
  CONNECTION_URL,
  emitFrame,
  getComposer,
  renderChat,
  waitForRequests,
} from '../../support/render-chat';
import { getCurrentRoute } from '../../support/render-screen';

const MENU_LABEL = 'More options for Hanna T.';

describe('the input', () => {
  it.each([
    ['a sent request', createRequest({ isRequester: true }), /Waiting for an answer/],
    ['an incoming request', createRequest(), /wants to connect/],
    ['a declined request', createConnection({ state: 'declined' }), /no longer open/],
    ['an ended connection', createConnection({ state: 'ended' }), /has ended/],
    ['a suspended user', createConnection({ isChatOpen: false }), /right now/],
    [
      'a deleted user',
      createConnection({ state: 'ended', otherUser: createOtherUser({ displayName: null }) }),
      /deleted their account/,
    ],
  ])('is closed with a reason for %s', async (_, connection, expectedReason) => {
    await renderChat({ connection });

    expect(screen.queryByLabelText('Write a message')).not.toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('opens when the other user accepts', async () => {
    await renderChat({ connection: createRequest({ isRequester: true }) });

    await emitFrame({ type: 'connection.updated', connection: createConnection() });

    expect(getComposer()).toBeOnTheScreen();
  });
});

describe('the safety tip', () => {
  it.each([
    ['helper', /Never pay a fee/],
    ['family', /Agree on the wage/],
  ])('addresses a %s', async (role, expectedTip) => {
    await renderChat({ me: createMe({ role }) });

    expect(screen.getByText(expectedTip)).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    const { user } = await renderChat();

    await user.press(getButton('Hide this message'));

    expect(screen.queryByText(/Never pay a fee/)).not.toBeOnTheScreen();
  });
});

describe('the menu', () => {
  it('ends the connection', async () => {
    mockApi.onPost(`${CONNECTION_URL}/end`).reply(200, createConnection({ state: 'ended' }));
    const { user } = await renderChat({ messages: [createMessage(1)] });

    await user.press(getButton(MENU_LABEL));
    await user.press(getButton('End connection'));
    await user.press(getButton('Yes, end it'));
    await waitForRequests();

    expect(screen.getByText(/This connection has ended/)).toBeOnTheScreen();
  });

  it('keeps the history readable after the end', async () => {
    mockApi.onPost(`${CONNECTION_URL}/end`).reply(200, createConnection({ state: 'ended' }));
    const { user } = await renderChat({ messages: [createMessage(1)] });

    await user.press(getButton(MENU_LABEL));
    await user.press(getButton('End connection'));
    await user.press(getButton('Yes, end it'));
    await waitForRequests();

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  it('opens Report for this connection', async () => {
    const { user } = await renderChat();

    await user.press(getButton(MENU_LABEL));
    await user.press(getButton('Report'));

    expect(getCurrentRoute()).toEqual({
      name: 'Report',
      params: { subjectId: OTHER_USER_ID, subjectName: 'Hanna T.', connectionId: CONNECTION_ID },
    });
  });

  it('asks before blocking', async () => {
    const { user } = await renderChat();

    await user.press(getButton(MENU_LABEL));
    await user.press(getButton('Block'));

    expect(screen.getByRole('heading', { name: /Block Hanna T\./ })).toBeOnTheScreen();
  });

  it.each([
    ['active', 1],
    ['ended', 1],
    ['declined', 0],
  ])('in the state %s has %d review items', async (state, expectedCount) => {
    const { user } = await renderChat({ connection: createConnection({ state }) });

    await user.press(getButton(MENU_LABEL));

    expect(screen.queryAllByText('Write a review')).toHaveLength(expectedCount);
  });
});
