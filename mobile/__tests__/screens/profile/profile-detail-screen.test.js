import { screen, waitFor } from '@testing-library/react-native';

import ProfileDetailScreen from '../../../screens/profile/profile-detail-screen';
import { createPage } from '../../support/factories';
import { findButton, getButton } from '../../support/interactions';
import { createRefusal, deferResponse, getRequestBodies, mockApi } from '../../support/mock-api';
import {
  createFamilyMe,
  createHelperMe,
  createIntervals,
  createMatch,
  createPublicFamily,
  createPublicHelper,
} from '../../support/profile-factories';
import { getCurrentRoute, renderScreen, setOnline } from '../../support/render-screen';

const POST = {
  id: 'post-id',
  services: ['eldercare'],
  schedule: createIntervals([6, 0], '09:00', '15:00'),
  budgetMin: 4000,
  budgetMax: 6000,
};

const renderDetail = (options) =>
  renderScreen(ProfileDetailScreen, {
    me: createFamilyMe(),
    params: { userId: 'helper-id' },
    ...options,
  });

const renderProfile = async (profile, { postId, ...options } = {}) => {
  mockApi.onGet(`/users/${profile.id}`, { params: { postId } }).reply(200, profile);
  const result = await renderDetail({ params: { userId: profile.id, postId }, ...options });
  await screen.findByRole('heading', { name: profile.displayName });
  return result;
};

describe("a helper's profile", () => {
  it.each([
    'Bole · 3 km',
    'New',
    '6 years',
    '4,500–5,500',
    'Child care',
    'Live-out',
    '08:00–17:00',
    'I cook and look after children.',
  ])('shows "%s"', async (expected) => {
    await renderProfile(createPublicHelper());

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows the rating and the number of reviews', async () => {
    mockApi.onGet('/users/helper-id/reviews').reply(200, createPage([]));

    await renderProfile(createPublicHelper({ ratingAvg: 4.86, ratingCount: 12 }));

    expect(screen.getByText('4.9')).toBeOnTheScreen();
    expect(screen.getByText('12 reviews')).toBeOnTheScreen();
  });

  it('says when the helper is not available for work', async () => {
    await renderProfile(createPublicHelper({ isAvailable: false }));

    expect(screen.getByText('Not looking for work right now.')).toBeOnTheScreen();
  });

  it('explains that the badge is no background check', async () => {
    const { user } = await renderProfile(createPublicHelper());

    await user.press(getButton('ID Verified'));

    expect(screen.getByText('It is not a background check')).toBeOnTheScreen();
  });

  it('has no badge before verification', async () => {
    await renderProfile(createPublicHelper({ isVerified: false }));

    expect(screen.queryByText('ID Verified')).not.toBeOnTheScreen();
  });

  it('explains the match with the post that it was opened from', async () => {
    mockApi.onGet('/posts/post-id').reply(200, POST);

    await renderProfile(createPublicHelper({ match: createMatch() }), { postId: POST.id });

    expect(await screen.findByText('For “Elder care”')).toBeOnTheScreen();
  });
});

describe("a family's profile", () => {
  const renderFamily = (overrides) =>
    renderProfile(createPublicFamily(overrides), { me: createHelperMe() });

  it.each(['4 people', 'No open jobs right now'])('shows "%s"', async (expected) => {
    await renderFamily();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('opens one of its posts', async () => {
    const { user } = await renderFamily({ openPosts: [POST] });

    await user.press(getButton(/Elder care/));

    expect(getCurrentRoute()).toEqual({ name: 'PostDetail', params: { postId: POST.id } });
  });
});

describe('the actions of a profile', () => {
  it.each([
    ['the post', createMatch(), POST.id],
    ['no post once it is gone', null, undefined],
  ])('send a request that names %s', async (_, match, jobPostId) => {
    const { user } = await renderProfile(createPublicHelper({ match }), { postId: POST.id });

    await user.press(getButton('Connect'));

    expect(getRequestBodies('post', '/connections')).toEqual([
      { recipientId: 'helper-id', jobPostId },
    ]);
  });

  it('open the report form', async () => {
    const { user } = await renderProfile(createPublicHelper());

    await user.press(getButton('Report'));

    expect(getCurrentRoute()).toEqual({
      name: 'Report',
      params: { subjectId: 'helper-id', subjectName: 'Almaz Kebede' },
    });
  });

  it('leave the profile after a block', async () => {
    mockApi.onPost('/blocks').reply(201, {});
    const { user } = await renderProfile(createPublicHelper());

    await user.press(getButton('Block'));
    await user.press(screen.getAllByRole('button', { name: 'Block' }).at(-1));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  });

  it.each(['Connect', 'Report', 'Block'])("omit %s on the user's own profile", async (name) => {
    const me = createHelperMe();

    await renderProfile(createPublicHelper({ id: me.id }), { me });

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  });
});

describe('the states of a profile', () => {
  it('show a skeleton while loading', async () => {
    deferResponse(mockApi.onGet('/users/helper-id'));

    await renderDetail();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offer a retry after an error', async () => {
    mockApi.onGet('/users/helper-id').replyOnce(500, createRefusal('internal_error'));
    mockApi.onGet('/users/helper-id').reply(200, createPublicHelper());
    const { user } = await renderDetail();

    await user.press(await findButton('Try again'));

    expect(await screen.findByText('Almaz Kebede')).toBeOnTheScreen();
  });

  it('say that a hidden profile is no longer available', async () => {
    mockApi.onGet('/users/helper-id').reply(404, createRefusal('not_found'));

    await renderDetail();

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('explain being offline without a cached profile', async () => {
    await renderDetail({ isOnline: false });

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });

  it('keep a cached profile offline, with Connect disabled', async () => {
    await renderProfile(createPublicHelper());

    await setOnline(false);

    expect(screen.getByText('Almaz Kebede')).toBeOnTheScreen();
    expect(getButton('Connect')).toBeDisabled();
  });
});
