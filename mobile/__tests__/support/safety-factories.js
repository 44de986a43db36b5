const HOUR_MS = 60 * 60 * 1000;

/** Returns the ISO timestamp `hours` from now; a negative value is in the past. */
export const createTimestamp = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

export const createPage = (items, nextCursor = null) => ({ items, nextCursor });

export const createReview = (overrides) => ({
  id: 'review-id',
  stars: 4,
  comment: 'Always on time.',
  authorName: 'Hanna T.',
  createdAt: createTimestamp(-1),
  editableUntil: createTimestamp(167),
  ...overrides,
});

export const createReport = (overrides) => ({
  id: 'report-id',
  subjectId: 'other-user-id',
  subjectName: 'Hanna T.',
  reason: 'fraud',
  details: 'They asked for a fee.',
  state: 'open',
  createdAt: createTimestamp(-1),
  ...overrides,
});

export const createBlock = (overrides) => ({
  blockedId: 'other-user-id',
  displayName: 'Hanna T.',
  createdAt: createTimestamp(-1),
  ...overrides,
});
