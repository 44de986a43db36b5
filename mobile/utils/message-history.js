// A history is an array of one connection's messages in ascending `sequenceNumber` order.
// The server numbers them from 1 without gaps.

const PAGE_SIZE = 50;

/** Adds `messages` to `history`. A stale copy of a message does not undo its `readAt`. */
export const mergeMessages = (history, messages) => {
  const messagesByNumber = new Map(history.map((message) => [message.sequenceNumber, message]));
  for (const message of messages) {
    if (!messagesByNumber.get(message.sequenceNumber)?.readAt) {
      messagesByNumber.set(message.sequenceNumber, message);
    }
  }
  return [...messagesByNumber.values()].sort((a, b) => a.sequenceNumber - b.sequenceNumber);
};

export const hasGap = (history) =>
  history.some((message, index) => message.sequenceNumber !== history[0].sequenceNumber + index);

export const hasEarlierMessages = (history) => history.length > 0 && history[0].sequenceNumber > 1;

/**
 * Returns the sequence number after which a non-empty `history` can differ from the server's:
 * the next message is missing, or it is unread and can have been read since.
 */
export const getCatchUpStart = (history) => {
  // A history that was started by a live message lacks the rest of its newest page.
  const newestPageStart = Math.max(0, history.at(-1).sequenceNumber - PAGE_SIZE);
  let sequenceNumber = Math.min(history[0].sequenceNumber - 1, newestPageStart);
  for (const message of history) {
    if (message.sequenceNumber !== sequenceNumber + 1 || !message.readAt) break;
    sequenceNumber += 1;
  }
  return sequenceNumber;
};

export const markAsRead = (history, { senderId, sequenceNumber, readAt }) =>
  history.map((message) =>
    message.senderId === senderId && message.sequenceNumber <= sequenceNumber && !message.readAt
      ? { ...message, readAt }
      : message,
  );
