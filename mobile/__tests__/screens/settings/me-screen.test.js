import { screen, waitFor } from '@testing-library/react-native';

import MeScreen from '../../../screens/settings/me-screen';
import { createMe, createProfile } from '../../support/factories';
import { getButton } from '../../support/interactions';
import { getRequestBodies, mockApi } from '../../support/mock-api';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';

const PROFILE = createProfile({
  isAvailable: true,
  ratingAvg: 4.5,
  ratingCount: 2,
  experienceYears: 6,
  wageMin: 4500,
  wageMax: 5500,
});

const getSwitch = () => screen.getByRole('switch', { name: 'Available for work' });

const renderMe = (overrides, options) =>
  renderScreen(MeScreen, { me: createMe({ profile: PROFILE, ...overrides }), ...options });

it.each([
  [/Edit profile/, { name: 'ProfileEdit' }],
  [/Preview/, { name: 'ProfileDetail', params: { userId: 'my-user-id' } }],
  [/Identity confirmed/, { name: 'Verification' }],
  [/4.5 of 5 stars · 2 reviews/, { name: 'UserReviews', params: { userId: 'my-user-id' } }],
  [/Language, notifications/, { name: 'Settings' }],
])('navigates from %s', async (name, expectedRoute) => {
  const { user } = await renderMe();

  await user.press(getButton(name));

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

it('opens Settings from the header', async () => {
  const { user } = await renderMe();

  await user.press(screen.getByLabelText('Settings'));

  expect(getCurrentRoute().name).toBe('Settings');
});

it('shows no badge before verification', async () => {
  await renderMe({ verification: 'none', verifiedAt: null });

  expect(screen.queryByText('ID Verified')).toBeNull();
});

it.each([
  ['helper', 'Your profile is hidden for now'],
  ['family', 'Your posts are hidden for now'],
])('acceptance check 12: tells a reported %s that the listings are hidden', async (role, title) => {
  await renderMe({ role, isUnderReview: true });

  expect(screen.getByText(title)).toBeOnTheScreen();
});

describe('the availability switch', () => {
  it('unlists the helper', async () => {
    mockApi
      .onPut('/me/profile')
      .reply(200, createMe({ profile: { ...PROFILE, isAvailable: false } }));
    const { user } = await renderMe();

    await user.press(getSwitch());

    await waitFor(() => expect(getSwitch()).not.toBeChecked());
    expect(getRequestBodies('put', '/me/profile')).toMatchObject([{ isAvailable: false }]);
  });

  it('reverts when the save fails', async () => {
    mockApi.onPut('/me/profile').networkError();
    const { user } = await renderMe();

    await user.press(getSwitch());

    expect(await screen.findByRole('alert')).toHaveTextContent(/We could not reach Wabi/);
    expect(getSwitch()).toBeChecked();
  });

  it('does not claim that a helper under review is listed', async () => {
    await renderMe({ isUnderReview: true });

    expect(screen.getByText('Families cannot find you for now.')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await renderMe({}, { isOnline: false });

    expect(getSwitch()).toBeDisabled();
  });

  it('is absent for a family', async () => {
    await renderMe({ role: 'family' });

    expect(screen.queryByRole('switch')).toBeNull();
  });
});
