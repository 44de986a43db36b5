import {
  createIntervals,
  createMatch,
  createPublicFamily,
  createPublicHelper,
} from './profile-factories';

export const createOwnPost = (overrides) => ({
  id: 'post-id',
  familyId: 'family-id',
  services: ['cooking', 'childcare'],
  schedule: createIntervals([1, 2, 3, 4, 5], '08:00', '17:00'),
  liveIn: false,
  budgetMin: 4000,
  budgetMax: 6000,
  areaName: 'Bole',
  lat: 8.99,
  lng: 38.79,
  startDate: '2020-02-01',
  notes: 'We have two children.',
  state: 'open',
  createdAt: '2020-01-01T09:00:00Z',
  ...overrides,
});

export const createPublicPost = (overrides) =>
  createOwnPost({
    family: createPublicFamily(),
    match: createMatch(),
    connectStatus: { connection: null, retryAt: null },
    ...overrides,
  });

export const createHelperMatch = (breakdownOverrides) => ({
  ...createMatch(breakdownOverrides),
  helper: createPublicHelper(),
});

export const createPostMatch = (breakdownOverrides) => ({
  ...createMatch(breakdownOverrides),
  post: createOwnPost(),
  family: createPublicFamily(),
});
