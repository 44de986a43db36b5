const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * Returns a number that never decreases during the life of a connection, because a share cannot be
 * undone and the states after `active` are final. A copy with a lower number is therefore stale.
 */
export const getRevision = ({ state, hasSharedPhone, otherHasSharedPhone }) => {
  if (state === 'requested') return 0;
  if (state === 'active') return 1 + Number(hasSharedPhone) + Number(otherHasSharedPhone);
  return Infinity;
};

export const wasAccepted = ({ state }) => state === 'active' || state === 'ended';

export const isReviewAllowed = ({ reviewOpensAt }) =>
  reviewOpensAt !== null && Date.parse(reviewOpensAt) <= Date.now();

/** Returns at least 1: the server lists unexpired requests only, whatever the device's clock says. */
export const countRemainingDays = ({ expiresAt }) =>
  Math.max(1, Math.round((Date.parse(expiresAt) - Date.now()) / DAY_MS));

/** Returns the state of the phone sharing panel, or null when the chat has no such panel. */
export const getPhoneSharingState = (connection, isOnline) => {
  const { isChatOpen, hasSharedPhone, otherHasSharedPhone, otherPhone } = connection;
  const haveBothShared = hasSharedPhone && otherHasSharedPhone;

  if (!isChatOpen) return haveBothShared ? 'hiddenAgain' : null;
  if (haveBothShared && otherPhone) return 'revealed';
  if (haveBothShared) return isOnline ? 'loading' : 'offline';
  if (hasSharedPhone) return 'sharedByMe';
  return otherHasSharedPhone ? 'sharedByOther' : 'unshared';
};

/** Returns the parameters of the ProfileDetail route for the other user. */
export const getProfileParams = ({ otherUser, post }) => ({
  userId: otherUser.id,
  postId: post?.id,
});

/** Returns why the input of an answered connection is closed. */
export const getClosedChatReason = ({ state, otherUser }) => {
  if (otherUser.displayName === null) return 'deletedUser';
  if (state === 'active') return 'unavailable';
  return state === 'ended' ? 'ended' : 'requestClosed';
};
