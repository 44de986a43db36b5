export const createProfile = (overrides) => ({
  displayName: 'Almaz K.',
  photoUrl: null,
  thumbnailUrl: null,
  areaName: 'Bole',
  lat: 8.99,
  lng: 38.79,
  ratingAvg: 0,
  ratingCount: 0,
  ...overrides,
});

/** Returns a `GET /me` response: by default a verified helper who has a profile. */
export const createMe = (overrides) => ({
  id: 'my-user-id',
  role: 'helper',
  phone: '+251911234567',
  language: 'en',
  verification: 'verified',
  verifiedAt: '2027-01-02T09:00:00Z',
  rejectReason: null,
  status: 'active',
  createdAt: '2027-01-01T09:00:00Z',
  notificationSettings: { requests: true, messages: true, verification: true },
  isUnderReview: false,
  profile: createProfile(),
  ...overrides,
});

export const createPage = (items, nextCursor = null) => ({ items, nextCursor });
