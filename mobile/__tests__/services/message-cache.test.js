import { dehydrate } from '@tanstack/react-query';

import {
  applyNewMessage,
  getMessagesQueryKey,
  loadHistory,
  trimHistory,
} from '../../services/message-cache';
import { queryClient } from '../../services/query-client';
import { serializeCache } from '../../utils/cache-serializer';
import { CONNECTION_ID, createMessage, createMessages } from '../support/chat-factories';
import { createPage } from '../support/factories';
import { deferResponse, mockApi } from '../support/mock-api';
import { MESSAGES_URL, mockMessages } from '../support/render-chat';

const cacheHistory = (history) =>
  queryClient.setQueryData(getMessagesQueryKey(CONNECTION_ID), history);

describe('loadHistory', () => {
  it('loads only the newest page of an unknown chat', async () => {
    mockMessages(createMessages(1, 120));

    expect(await loadHistory(CONNECTION_ID)).toEqual(createMessages(71, 120));
  });

  it('requests only the messages after the cached ones', async () => {
    cacheHistory(createMessages(1, 4));
    mockMessages(createMessages(1, 6));

    await loadHistory(CONNECTION_ID);

    expect(mockApi.history.get).toMatchObject([{ params: { after: 4 } }]);
  });

  it('catches up across several pages', async () => {
    cacheHistory(createMessages(1, 4));
    mockMessages(createMessages(1, 130));

    expect(await loadHistory(CONNECTION_ID)).toEqual(createMessages(1, 130));
  });

  it('loads a read receipt that was missed', async () => {
    cacheHistory([createMessage(1, { readAt: null }), createMessage(2)]);
    mockMessages(createMessages(1, 2));

    expect(await loadHistory(CONNECTION_ID)).toEqual(createMessages(1, 2));
  });

  it('completes the newest page of a history that a live message started', async () => {
    applyNewMessage(createMessage(80));
    mockMessages(createMessages(1, 80));

    expect(await loadHistory(CONNECTION_ID)).toEqual(createMessages(31, 80));
  });

  it('keeps a message that arrives live during the request', async () => {
    const sendResponse = deferResponse(mockApi.onGet(MESSAGES_URL));
    const history = loadHistory(CONNECTION_ID);

    applyNewMessage(createMessage(2));
    sendResponse(createPage([createMessage(1)]));

    expect(await history).toEqual(createMessages(1, 2));
  });
});

it('does not undo a read receipt on a repeated acknowledgement', () => {
  cacheHistory([createMessage(1)]);

  applyNewMessage(createMessage(1, { readAt: null }));

  expect(queryClient.getQueryData(getMessagesQueryKey(CONNECTION_ID))).toEqual([createMessage(1)]);
});

it('stores the newest 100 of 350 maximum-length Amharic messages', () => {
  const body = 'ሰ'.repeat(2000);
  cacheHistory(createMessages(1, 350, { body }));

  trimHistory(CONNECTION_ID);

  const { clientState } = JSON.parse(serializeCache({ clientState: dehydrate(queryClient) }));
  expect(clientState.queries[0].state.data).toEqual(createMessages(251, 350, { body }));
});
