import { createTimestamp } from './clock';

export const createReview = (overrides) => ({
  id: 'review-id',
  stars: 4,
  comment: 'Always on time.',
  authorName: 'Hanna T.',
  createdAt: createTimestamp({ hours: -1 }),
  editableUntil: createTimestamp({ hours: 167 }),
  ...overrides,
});

export const createReport = (overrides) => ({
  id: 'report-id',
  subjectId: 'other-user-id',
  subjectName: 'Hanna T.',
  reason: 'fraud',
  details: 'They asked for a fee.',
  state: 'open',
  createdAt: createTimestamp({ hours: -1 }),
  ...overrides,
});

export const createBlock = (overrides) => ({
  blockedId: 'other-user-id',
  displayName: 'Hanna T.',
  createdAt: createTimestamp({ hours: -1 }),
  ...overrides,
});
