import { createTimestamp } from './clock';

export const MY_USER_ID = 'my-user-id';
export const OTHER_USER_ID = 'other-user-id';
export const CONNECTION_ID = 'connection-id';
export const OTHER_PHONE = '+251922334455';
export const FORMATTED_OTHER_PHONE = '092 233 4455';

export const createOtherUser = (overrides) => ({
  id: OTHER_USER_ID,
  role: 'family',
  displayName: 'Hanna T.',
  photoUrl: null,
  thumbnailUrl: null,
  areaName: 'Bole',
  isVerified: true,
  ratingAvg: 4.8,
  ratingCount: 6,
  ...overrides,
});

/** Returns an active connection in which nobody has shared a number. */
export const createConnection = (overrides) => ({
  id: CONNECTION_ID,
  state: 'active',
  isChatOpen: (overrides?.state ?? 'active') === 'active',
  isRequester: false,
  otherUser: createOtherUser(),
  isProfileVisible: true,
  jobPostId: 'post-id',
  post: {
    id: 'post-id',
    services: ['cooking'],
    budgetMin: 4000,
    budgetMax: 6000,
    areaName: 'Bole',
    state: 'open',
  },
  distanceKm: 3,
  hasSharedPhone: false,
  otherHasSharedPhone: false,
  otherPhone: null,
  lastMessage: null,
  unreadCount: 0,
  createdAt: '2027-01-04T09:00:00Z',
  expiresAt: null,
  respondedAt: '2027-01-04T10:00:00Z',
  endedAt: overrides?.state === 'ended' ? '2027-01-06T10:00:00Z' : null,
  reviewOpensAt: null,
  ...overrides,
});

/** Returns a connection in which both users have shared; `otherPhone` is null unless given. */
export const createSharedConnection = (overrides) =>
  createConnection({ hasSharedPhone: true, otherHasSharedPhone: true, ...overrides });

export const createRevealedConnection = () => createSharedConnection({ otherPhone: OTHER_PHONE });

export const createRequest = (overrides) =>
  createConnection({
    state: 'requested',
    respondedAt: null,
    expiresAt: createTimestamp({ days: 13 }),
    ...overrides,
  });

/** Returns a message of the other user that has been read. */
export const createMessage = (sequenceNumber, overrides) => ({
  id: `message-${sequenceNumber}`,
  connectionId: CONNECTION_ID,
  senderId: OTHER_USER_ID,
  clientId: `client-${sequenceNumber}`,
  sequenceNumber,
  body: `Message ${sequenceNumber}`,
  sentAt: '2027-01-05T06:12:00Z',
  readAt: '2027-01-05T06:13:00Z',
  ...overrides,
});

export const createMessages = (firstNumber, lastNumber, overrides) =>
  Array.from({ length: lastNumber - firstNumber + 1 }, (_, index) =>
    createMessage(firstNumber + index, overrides),
  );
