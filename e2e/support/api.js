import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { addToDate, getToday } from '../../mobile/utils/calendar';

const WEEKDAY_HOURS = [1, 2, 3, 4, 5].map((day) => ({ day, start: '08:00', end: '17:00' }));
const SERVICES = ['cooking', 'childcare'];
const AREA = { lat: 8.995, lng: 38.79, areaName: 'Bole' };

const FAMILY_PROFILE = { displayName: 'Hanna Tesfaye', householdSize: 4, ...AREA };

/** Matches the default post in everything, from 3 km away. */
const HELPER_PROFILE = {
  displayName: 'Almaz Kebede',
  services: SERVICES,
  availability: WEEKDAY_HOURS,
  liveIn: false,
  wageMin: 4500,
  wageMax: 5500,
  experienceYears: 6,
  bio: 'I cook Ethiopian and simple foreign dishes, and I am good with small children.',
  ...AREA,
  lat: 9.02,
};

const POST = {
  services: SERVICES,
  schedule: WEEKDAY_HOURS,
  liveIn: false,
  budgetMin: 4000,
  budgetMax: 6000,
  startDate: addToDate(getToday(), { days: 14 }),
  notes: 'We have two children, aged 3 and 6.',
  ...AREA,
};

const VACANT_LOCATION_QUERY = `
  SELECT grid_lat::float AS lat, grid_lng::float AS lng
  FROM generate_series(4, 14, 0.2) AS grid_lat, generate_series(41, 47.8, 0.2) AS grid_lng
  WHERE NOT EXISTS (
    SELECT FROM family_profiles
    WHERE round(lat::numeric, 1) = grid_lat AND round(lng::numeric, 1) = grid_lng
  )
  ORDER BY random()
  LIMIT 1`;

const createDigits = (count) => String(randomInt(10 ** (count - 1), 10 ** count));

export const createPhoneNumber = () => `+25192${createDigits(7)}`;

export const createUniqueName = (firstName) => `${firstName} ${createDigits(6)}`;

/** FakeIdChecker decides by `suffix`: 0001 and 0002 fail, 0003 stays pending, and so on. */
export const createIdNumber = (suffix = '1000') => `${createDigits(8)}${suffix}`;

/** Arranges test data through the HTTP API. A user is `{id, phone, token, language, …}`. */
export const createApi = ({ request, runSql, language: defaultLanguage }) => {
  const sendRequest = async (user, method, route, options) => {
    const response = await request.fetch(`${process.env.E2E_API_URL}${route}`, {
      method,
      headers: user ? { Authorization: `Bearer ${user.token}` } : {},
      ...options,
    });
    const body = await response.text();
    if (!response.ok()) throw new Error(`${method} ${route}: ${response.status()} ${body}`);
    return body ? JSON.parse(body) : null;
  };

  const sendJson = (user, method, route, data) => sendRequest(user, method, route, { data });

  const getSignInCode = async (phone) =>
    (await sendRequest(null, 'GET', '/dev/sign-in-code', { params: { phone } })).code;

  const submitVerification = (user, idNumber) => {
    const buffer = readFileSync(require.resolve('../../mobile/assets/icon.png'));
    const image = { name: 'image.png', mimeType: 'image/png', buffer };
    return sendRequest(user, 'POST', '/verification', {
      multipart: { idNumber, dob: '1995-03-10', idPhoto: image, selfie: image, blink: true },
    });
  };

  // A moderator's decision takes effect at once, while the worker's takes seconds.
  const verifyUser = async (user) => {
    await submitVerification(user, user.idNumber);
    await runSql("UPDATE verifications SET result = 'pass' WHERE user_id = $1", [user.id]);
  };

  const createUser = async (role, defaultProfile, options = {}) => {
    const {
      language = defaultLanguage,
      isVerified = true,
      hasProfile = true,
      ...profileFields
    } = options;
    const phone = createPhoneNumber();
    const profile = { ...defaultProfile, ...profileFields };
    const registration = await sendJson(null, 'POST', '/dev/sign-in', { phone });
    const session = await sendJson(registration, 'POST', '/users', { role, language });
    const user = {
      id: session.user.id,
      token: session.token,
      idNumber: createIdNumber('0003'),
      displayName: profile.displayName,
      phone,
      language,
    };
    if (hasProfile) await sendJson(user, 'PUT', '/me/profile', profile);
    if (isVerified) await verifyUser(user);
    return user;
  };

  const requestConnection = (requester, recipient, post) =>
    sendJson(requester, 'POST', '/connections', { recipientId: recipient.id, jobPostId: post?.id });

  const createActiveConnection = async (requester, recipient, post) => {
    const { id } = await requestConnection(requester, recipient, post);
    return sendJson(recipient, 'POST', `/connections/${id}/accept`);
  };

  return {
    sendJson,
    getSignInCode,
    submitVerification,
    /** Returns coordinates about 20 km or more from the users of every other test. */
    findVacantLocation: async () => (await runSql(VACANT_LOCATION_QUERY))[0],
    createFamily: (options) => createUser('family', FAMILY_PROFILE, options),
    createHelper: (options) => createUser('helper', HELPER_PROFILE, options),
    createPost: (family, fields) => sendJson(family, 'POST', '/posts', { ...POST, ...fields }),
    requestConnection,
    createActiveConnection,
  };
};
