import { dehydrate } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import {
  getConnectionListQueryKey,
  getConnectionQueryKey,
} from '../../../services/connection-cache';
import { queryClient } from '../../../services/query-client';
import { serializeCache } from '../../../utils/cache-serializer';
import { playSuccessHaptic } from '../../../utils/haptics';
import {
  CONNECTION_ID,
  createConnection,
  createRevealedConnection,
  createSharedConnection,
  FORMATTED_OTHER_PHONE,
  OTHER_PHONE,
} from '../../support/chat-factories';
import { createFakePlatform } from '../../support/fake-platform';
import { getButton } from '../../support/interactions';
import { deferResponse, mockApi } from '../../support/mock-api';
import { LARGE_PHONE, mockWindow, SMALL_PHONE } from '../../support/mock-window';
import {
  completeHandshake,
  CONNECTION_URL,
  emitFrame,
  mockConnection,
  renderChat,
  waitForRequests,
} from '../../support/render-chat';
import { setOnline } from '../../support/render-screen';

jest.mock('../../../utils/haptics');

const SHARE_URL = `${CONNECTION_URL}/share-phone`;
const REVEAL_FRAME = { type: 'phone.revealed', connectionId: CONNECTION_ID, phone: OTHER_PHONE };

const queryNumber = () => screen.queryByText(FORMATTED_OTHER_PHONE);

const emitUpdate = (connection) => emitFrame({ type: 'connection.updated', connection });

const renderRevealedChat = () => renderChat({ connection: createRevealedConnection() });

const renderChatWithKeyboard = ({ isOpen }) => {
  const platform = createFakePlatform();
  platform.keyboard.isOpen.mockReturnValue(isOpen);
  return renderChat({ platform });
};

const sharePhone = async (user) => {
  await user.press(getButton('Share my phone number'));
  await user.press(getButton('Yes, share my number'));
};

it.each([
  ['Phone numbers are hidden', {}],
  ['Waiting for a number from Hanna T.', { hasSharedPhone: true }],
  ['Hanna T. is ready to share numbers', { otherHasSharedPhone: true }],
  ['Numbers are hidden again', createSharedConnection({ state: 'ended' })],
])('shows the state "%s"', async (expectedTitle, fields) => {
  await renderChat({ connection: createConnection(fields) });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it.each([
  [false, 'Share my phone number'],
  [true, 'Share'],
])('with keyboard visibility %s labels the button "%s"', async (isOpen, expectedLabel) => {
  mockWindow(LARGE_PHONE);

  await renderChatWithKeyboard({ isOpen });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('hides the panel while the keyboard of a small phone is open', async () => {
  mockWindow(SMALL_PHONE);

  await renderChatWithKeyboard({ isOpen: true });

  expect(screen.queryByText('Phone numbers are hidden')).not.toBeOnTheScreen();
});

describe('sharing', () => {
  it('states the consequences before anything is sent', async () => {
    const { user } = await renderChat();

    await user.press(getButton('Share my phone number'));

    expect(screen.getByText('Sharing cannot be undone.')).toBeOnTheScreen();
    expect(screen.getByText('Nothing shows until you have both shared.')).toBeOnTheScreen();
    expect(mockApi.history.post).toEqual([]);
  });

  it('reveals the number when the other user has already shared', async () => {
    mockApi.onPost(SHARE_URL).reply(200, createRevealedConnection());
    const { user } = await renderChat({
      connection: createConnection({ otherHasSharedPhone: true }),
    });

    await sharePhone(user);
    await waitForRequests();

    expect(queryNumber()).toBeOnTheScreen();
  });

  it('shows a failure inside the confirmation', async () => {
    mockApi.onPost(SHARE_URL).networkError();
    const { user } = await renderChat();

    await sharePhone(user);
    await waitForRequests();

    expect(screen.getByRole('alert')).toHaveTextContent(/could not reach Wabi/);
  });

  it('cannot be confirmed offline', async () => {
    const { user } = await renderChat();
    await setOnline(false);

    await user.press(getButton('Share my phone number'));

    expect(getButton('Yes, share my number')).toBeDisabled();
  });
});

describe('the revealed number', () => {
  it('appears live', async () => {
    await renderChat({ connection: createConnection({ hasSharedPhone: true }) });

    await emitFrame(REVEAL_FRAME);

    expect(queryNumber()).toBeOnTheScreen();
  });

  it('plays one haptic when it appears live', async () => {
    await renderChat({ connection: createConnection({ hasSharedPhone: true }) });

    await emitFrame(REVEAL_FRAME);

    expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  it('plays no haptic when the chat is opened later', async () => {
    await renderRevealedChat();

    expect(playSuccessHaptic).not.toHaveBeenCalled();
  });

  it.each([
    ['Call', 'dialNumber'],
    ['Copy the number', 'copyText'],
  ])('is passed by "%s" to %s', async (label, functionName) => {
    const { user, platform } = await renderRevealedChat();

    await user.press(getButton(label));

    expect(platform.system[functionName]).toHaveBeenCalledWith(OTHER_PHONE);
  });

  it('has an explanation on a device that cannot call', async () => {
    const { user, platform } = await renderRevealedChat();
    platform.system.dialNumber.mockResolvedValue(false);

    await user.press(getButton('Call'));

    expect(screen.getByText(/This device cannot call/)).toBeOnTheScreen();
  });

  it('is absent from the stored cache', async () => {
    await renderRevealedChat();

    const storedCache = serializeCache({ clientState: dehydrate(queryClient) });

    expect(storedCache).toContain(CONNECTION_ID);
    expect(storedCache).not.toContain(OTHER_PHONE.slice(-9));
  });

  it('is not taken from a cached list', async () => {
    const list = { pages: [{ items: [createRevealedConnection()] }], pageParams: [null] };
    queryClient.setQueryData(getConnectionListQueryKey('active'), list);

    await renderChat({ isOnline: false });

    expect(screen.getByText('The number needs internet')).toBeOnTheScreen();
  });
});

describe.each([
  ['an end', createSharedConnection({ state: 'ended' })],
  ['a suspension', createSharedConnection({ isChatOpen: false })],
])('after %s the number', (_, closedConnection) => {
  it('is hidden at once', async () => {
    await renderRevealedChat();

    await emitUpdate(closedConnection);

    expect(queryNumber()).not.toBeOnTheScreen();
  });

  it('is hidden on reconnect', async () => {
    await renderRevealedChat();
    await setOnline(false);
    mockConnection(closedConnection);

    await setOnline(true);
    await completeHandshake();

    expect(queryNumber()).not.toBeOnTheScreen();
  });

  it('leaves the memory on reconnect when its chat is not open', async () => {
    queryClient.setQueryData(getConnectionQueryKey(CONNECTION_ID), createRevealedConnection());

    await renderChat({ Screen: () => null, connection: closedConnection });

    expect(queryClient.getQueryData(getConnectionQueryKey(CONNECTION_ID)).otherPhone).toBeNull();
  });

  it('is not restored by a late phone.revealed frame', async () => {
    await renderChat({ connection: closedConnection });

    await emitFrame(REVEAL_FRAME);

    expect(queryNumber()).not.toBeOnTheScreen();
  });

  it('is not restored by a late response to the share', async () => {
    const sendResponse = deferResponse(mockApi.onPost(SHARE_URL));
    const { user } = await renderChat({
      connection: createConnection({ otherHasSharedPhone: true }),
    });
    await sharePhone(user);
    await emitUpdate(closedConnection);

    sendResponse(createRevealedConnection());
    await waitForRequests();

    expect(queryNumber()).not.toBeOnTheScreen();
  });

  it('is not restored by a late response to a refetch', async () => {
    await renderRevealedChat();
    const sendResponse = deferResponse(mockApi.onGet(CONNECTION_URL));
    await act(async () => {
      queryClient.invalidateQueries({ queryKey: ['connections'] });
    });
    await emitUpdate(closedConnection);

    sendResponse(createRevealedConnection());
    await waitForRequests();

    expect(queryNumber()).not.toBeOnTheScreen();
  });
});

it('ignores a late connection.updated frame after an end', async () => {
  await renderChat({ connection: createSharedConnection({ state: 'ended' }) });

  await emitUpdate(createRevealedConnection());

  expect(queryNumber()).not.toBeOnTheScreen();
});

it('shows the number again when a suspension is lifted', async () => {
  await renderChat({ connection: createSharedConnection({ isChatOpen: false }) });

  await emitUpdate(createRevealedConnection());

  expect(queryNumber()).toBeOnTheScreen();
});
