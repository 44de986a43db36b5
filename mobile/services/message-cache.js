import { fetchMessages } from './message-service';
import { refreshQueries } from './query-cache';
import { queryClient } from './query-client';
import { QUERY_KEYS } from '../constants/query-keys';
import { getCatchUpStart, hasGap, markAsRead, mergeMessages } from '../utils/message-history';

const MAX_RETAINED_MESSAGE_COUNT = 100;

export const getMessagesQueryKey = (connectionId) => [...QUERY_KEYS.messages, connectionId];

const getHistory = (connectionId) =>
  queryClient.getQueryData(getMessagesQueryKey(connectionId)) ?? [];

const updateHistory = (connectionId, update) =>
  queryClient.setQueryData(getMessagesQueryKey(connectionId), update);

const fetchMissingMessages = async (connectionId) => {
  const history = getHistory(connectionId);
  if (history.length === 0) return (await fetchMessages(connectionId, {})).items;

  const after = getCatchUpStart(history);
  const messages = [];
  let cursor = null;
  do {
    const page = await fetchMessages(connectionId, { after, cursor });
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages;
};

/** Returns the current history, including the messages that arrive live during the requests. */
export const loadHistory = async (connectionId) => {
  const messages = await fetchMissingMessages(connectionId);
  return mergeMessages(getHistory(connectionId), messages);
};

const addMessages = (connectionId, messages) => {
  const history = updateHistory(connectionId, (cached = []) => mergeMessages(cached, messages));
  if (hasGap(history)) refreshQueries(getMessagesQueryKey(connectionId));
};

export const loadEarlierMessages = async (connectionId) => {
  const before = getHistory(connectionId)[0].sequenceNumber;
  addMessages(connectionId, (await fetchMessages(connectionId, { before })).items);
};

export const applyNewMessage = (message) => addMessages(message.connectionId, [message]);

export const applyReadReceipt = ({ connectionId, sequenceNumber, senderId }) => {
  const readAt = new Date().toISOString();
  updateHistory(
    connectionId,
    (history) => history && markAsRead(history, { senderId, sequenceNumber, readAt }),
  );
};

/** Keeps a long chat from displacing everything else in the stored cache. */
export const trimHistory = (connectionId) => {
  updateHistory(connectionId, (history) => history?.slice(-MAX_RETAINED_MESSAGE_COUNT));
};
