import { splitTimestamp } from './calendar';

/** Accepts a message of the outbox as well as one that the server has stored. */
export const getMessageTimestamp = (message) => message.sentAt ?? message.queuedAt;

/** Returns the delivery status of one of the user's own messages. */
export const getMessageStatus = ({ sentAt, readAt, errorCode }) => {
  if (sentAt) return readAt ? 'read' : 'sent';
  return errorCode ? 'refused' : 'queued';
};

// A message keeps this key when it moves from the outbox to the history.
const getMessageKey = ({ senderId, clientId }) => `${senderId}:${clientId}`;

const getMessageDate = (message) => splitTimestamp(getMessageTimestamp(message)).date;

/** Returns a row for each message of `history`, then for each one that is only in the outbox. */
export const buildChatRows = ({ history, outboxMessages, userId }) => {
  const historyKeys = new Set(history.map(getMessageKey));
  const messages = [
    ...history,
    ...outboxMessages.filter((message) => !historyKeys.has(getMessageKey(message))),
  ];

  return messages.map((message, index) => {
    const previousMessage = messages[index - 1];
    return {
      key: getMessageKey(message),
      message,
      isOwn: message.senderId === userId,
      isFirstOfDay: !previousMessage || getMessageDate(previousMessage) < getMessageDate(message),
      isLastOfSender: messages[index + 1]?.senderId !== message.senderId,
    };
  });
};
