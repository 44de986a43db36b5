import { screen } from '@testing-library/react-native';

import FamilyHomeScreen from '../../../screens/home/family-home-screen';
import { createPage } from '../../support/factories';
import { findButton } from '../../support/interactions';
import { createRefusal, mockApi } from '../../support/mock-api';
import { createHelperMatch, createOwnPost } from '../../support/post-factories';
import { createFamilyMe } from '../../support/profile-factories';
import { getCurrentRoute, renderScreen, setOnline } from '../../support/render-screen';

const renderHome = ({
  posts = [createOwnPost()],
  matches = [createHelperMatch()],
  ...options
} = {}) => {
  mockApi.onGet('/me/posts').reply(200, createPage(posts));
  mockApi.onGet('/matches').reply(200, createPage(matches));
  return renderScreen(FamilyHomeScreen, { me: createFamilyMe(), ...options });
};

describe('FamilyHomeScreen matches', () => {
  it('shows the score, badge, services, wage and distance of a helper', async () => {
    await renderHome();

    expect(await findButton(/Almaz Kebede/)).toHaveTextContent(
      /ID Verified.*98%.*Cooking.*Child care.*4,500–5,500.*Bole · 3 km/,
    );
  });

  it.each([
    [{ missingServices: ['laundry'] }, 'Laundry: not offered'],
    [{ coveredMinutes: 2699 }, '99% of hours'],
    [{ budgetGap: 500 }, 'Above your budget'],
    [{ distance: 0 }, 'Far away'],
    [{ isLiveInEqual: false }, 'Live-out only'],
  ])('marks the mismatch %j', async (breakdown, expectedLabel) => {
    await renderHome({ matches: [createHelperMatch(breakdown)] });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens a helper for the selected post', async () => {
    const { user } = await renderHome();

    await user.press(await findButton(/Almaz Kebede/));

    expect(getCurrentRoute()).toMatchObject({
      name: 'ProfileDetail',
      params: { userId: 'helper-id', postId: 'post-id' },
    });
  });

  it('loads the matches of another post', async () => {
    const posts = [createOwnPost(), createOwnPost({ id: 'laundry-id', services: ['laundry'] })];
    const { user } = await renderHome({ posts });

    await user.press(await findButton(/Show matches for/));
    await user.press(screen.getByRole('radio', { name: /Laundry/ }));

    expect(mockApi.history.get.at(-1).params.postId).toBe('laundry-id');
  });

  it('suggests what to change when no helper matches', async () => {
    await renderHome({ matches: [] });

    expect(await screen.findByText(/Try a higher budget/)).toBeOnTheScreen();
  });

  it('says that the selected post is paused', async () => {
    await renderHome({ posts: [createOwnPost({ state: 'paused' })] });

    expect(await screen.findByText(/This post is paused/)).toBeOnTheScreen();
  });
});

describe('FamilyHomeScreen posts', () => {
  const openConfirmation = async (state, actionLabel) => {
    const posts = [createOwnPost({ state })];
    const { user } = await renderHome({ posts, params: { view: 'posts' } });
    await user.press(await findButton('Options for Cooking and child care'));
    await user.press(await findButton(actionLabel));
    return user;
  };

  const getConfirmButton = (name) => screen.getAllByRole('button', { name }).at(-1);

  it('leads a family without posts to the editor', async () => {
    const { user } = await renderHome({ posts: [] });

    await user.press(await findButton('Create a post'));

    expect(getCurrentRoute().name).toBe('PostEditor');
  });

  it.each([
    ['open', 'Open'],
    ['paused', 'Paused'],
    ['closed', 'Closed'],
  ])('shows the state of a post that is %s', async (state, expectedLabel) => {
    await renderHome({ posts: [createOwnPost({ state })], params: { view: 'posts' } });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    ['Pause post', 'open', 'post', '/posts/post-id/pause', 'Post paused'],
    ['Reopen post', 'paused', 'post', '/posts/post-id/reopen', 'Post reopened'],
    ['Close post', 'open', 'post', '/posts/post-id/close', 'Post closed'],
    ['Delete post', 'closed', 'delete', '/posts/post-id', 'Post deleted'],
  ])('sends "%s" after a confirmation', async (label, state, method, url, toast) => {
    mockApi.onPost().reply(200).onDelete().reply(204);
    const user = await openConfirmation(state, label);

    await user.press(getConfirmButton(label));

    await screen.findByText(toast);
    expect(mockApi.history[method]).toMatchObject([{ url }]);
  });

  it('shows a refusal in the confirmation', async () => {
    mockApi.onPost().reply(409, createRefusal('post_closed'));
    const user = await openConfirmation('open', 'Pause post');

    await user.press(getConfirmButton('Pause post'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/closed/);
  });

  it('disables a change while offline', async () => {
    await openConfirmation('open', 'Pause post');

    await setOnline(false);

    expect(getConfirmButton('Pause post')).toBeDisabled();
  });
});
