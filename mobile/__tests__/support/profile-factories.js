import { createMe, createProfile } from './factories';

export const createIntervals = (days, start, end) => days.map((day) => ({ day, start, end }));

const HELPER_DETAILS = {
  services: ['cooking', 'childcare'],
  availability: createIntervals([1, 2, 3, 4, 5], '08:00', '17:00'),
  liveIn: false,
  wageMin: 4500,
  wageMax: 5500,
  experienceYears: 6,
  bio: 'I cook and look after children.',
  isAvailable: true,
};

export const createHelperMe = (profileOverrides) =>
  createMe({ profile: createProfile({ ...HELPER_DETAILS, ...profileOverrides }) });

export const createFamilyMe = (profileOverrides) =>
  createMe({ role: 'family', profile: createProfile({ householdSize: 4, ...profileOverrides }) });

const PUBLIC_PROFILE = {
  areaName: 'Bole',
  photoUrl: null,
  thumbnailUrl: null,
  isVerified: true,
  ratingAvg: 0,
  ratingCount: 0,
  memberSince: '2026-06-15T09:00:00Z',
  distanceKm: 3,
  match: null,
  connectStatus: { connection: null, retryAt: null },
};

export const createPublicHelper = (overrides) => ({
  id: 'helper-id',
  role: 'helper',
  displayName: 'Almaz Kebede',
  ...PUBLIC_PROFILE,
  ...HELPER_DETAILS,
  ...overrides,
});

export const createPublicFamily = (overrides) => ({
  id: 'family-id',
  role: 'family',
  displayName: 'Hanna Tesfaye',
  householdSize: 4,
  openPosts: [],
  ...PUBLIC_PROFILE,
  ...overrides,
});

/** Returns a full match from 3 km away. */
export const createMatch = (breakdownOverrides) => ({
  score: 98,
  distanceKm: 3,
  scoreBreakdown: {
    services: 35,
    schedule: 25,
    budget: 25,
    distance: 13.5,
    isLiveInEqual: true,
    matchedServices: ['cooking', 'childcare'],
    missingServices: [],
    coveredMinutes: 2700,
    requestedMinutes: 2700,
    budgetGap: 0,
    ...breakdownOverrides,
  },
});
