import { screen } from '@testing-library/react-native';

import ConnectButton from '../../../components/connections/connect-button';
import { queryClient } from '../../../services/query-client';
import {
  CONNECTION_ID,
  createConnection,
  createOtherUser,
  createRequest,
  OTHER_USER_ID,
} from '../../support/chat-factories';
import { createMe } from '../../support/factories';
import { getButton } from '../../support/interactions';
import { createRefusal, getRequestBodies, mockApi } from '../../support/mock-api';
import { CONNECTION_URL, waitForRequests } from '../../support/render-chat';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';

const CHAT_ROUTE = { name: 'Chat', params: { connectionId: CONNECTION_ID } };

const renderButton = ({ connection = null, retryAt = null, ...options } = {}) =>
  renderScreen(
    () => (
      <ConnectButton
        recipient={createOtherUser()}
        jobPostId="post-id"
        connectStatus={{ connection, retryAt }}
      />
    ),
    options,
  );

describe('without a connection', () => {
  it('sends a request for the post', async () => {
    mockApi.onPost('/connections').reply(201, createRequest({ isRequester: true }));
    const { user } = await renderButton();

    await user.press(getButton('Connect'));
    await waitForRequests();

    expect(getRequestBodies('post', '/connections')).toEqual([
      { recipientId: OTHER_USER_ID, jobPostId: 'post-id' },
    ]);
  });

  it.each([
    ['unverified', { me: createMe({ verification: 'none' }) }, /Verify your ID/],
    ['rejected', { me: createMe({ verification: 'rejected' }) }, /Verify your ID/],
    ['pending', { me: createMe({ verification: 'pending' }) }, /once we have checked your ID/],
    ['under review', { me: createMe({ isUnderReview: true }) }, /reviewing your account/],
    ['at the daily limit', { retryAt: '2999-01-01T06:00:00Z' }, /20 requests a day.*09:00/],
    ['offline', { isOnline: false }, /You need internet/],
  ])('is disabled with a reason for a user who is %s', async (_, options, expectedReason) => {
    await renderButton(options);

    expect(getButton('Connect')).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('is enabled after the time of the daily limit', async () => {
    await renderButton({ retryAt: '2020-01-01T06:00:00Z' });

    expect(getButton('Connect')).toBeEnabled();
  });

  it('links an unverified user to Verification', async () => {
    const { user } = await renderButton({ me: createMe({ verification: 'none' }) });

    await user.press(getButton(/Verify your ID/));

    expect(getCurrentRoute().name).toBe('Verification');
  });

  it('explains a crossed request', async () => {
    mockApi.onPost('/connections').reply(409, createRefusal('incoming_request_exists'));
    const { user } = await renderButton();

    await user.press(getButton('Connect'));
    await waitForRequests();

    expect(screen.getByText(/You can accept their request/)).toBeOnTheScreen();
  });

  it('reloads the profile after a crossed request, so that it offers Accept', async () => {
    mockApi.onPost('/connections').reply(409, createRefusal('incoming_request_exists'));
    queryClient.setQueryData(['users', OTHER_USER_ID], {});
    const { user } = await renderButton();

    await user.press(getButton('Connect'));
    await waitForRequests();

    expect(queryClient.getQueryState(['users', OTHER_USER_ID]).isInvalidated).toBe(true);
  });
});

describe('with a connection', () => {
  it('offers Withdraw for a sent request', async () => {
    await renderButton({ connection: createRequest({ isRequester: true }) });

    expect(screen.getByText(/Request sent/)).toBeOnTheScreen();
    expect(getButton('Withdraw')).toBeEnabled();
  });

  it('opens the chat after accepting an incoming request', async () => {
    mockApi.onPost(`${CONNECTION_URL}/accept`).reply(200, createConnection());
    const { user } = await renderButton({ connection: createRequest() });

    await user.press(getButton('Accept'));
    await waitForRequests();

    expect(getCurrentRoute()).toEqual(CHAT_ROUTE);
  });

  it('opens the chat of an active connection, also offline', async () => {
    const { user } = await renderButton({ connection: createConnection(), isOnline: false });

    await user.press(getButton('Open chat'));

    expect(getCurrentRoute()).toEqual(CHAT_ROUTE);
  });
});
