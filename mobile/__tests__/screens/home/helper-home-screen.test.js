import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigation-ref';
import HelperHomeScreen from '../../../screens/home/helper-home-screen';
import { advanceTime } from '../../support/clock';
import { createMe, createPage } from '../../support/factories';
import { findButton } from '../../support/interactions';
import { mockApi } from '../../support/mock-api';
import { createPostMatch } from '../../support/post-factories';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';

const getLastFilters = () => mockApi.history.get.at(-1).params;

const renderHome = (matches = [createPostMatch()], options = {}) => {
  mockApi.onGet('/posts').reply(200, createPage(matches));
  return renderScreen(HelperHomeScreen, options);
};

describe('HelperHomeScreen', () => {
  it('shows the score, hours, distance and wage of a job', async () => {
    await renderHome();

    expect(await findButton(/Hanna Tesfaye/)).toHaveTextContent(
      /98%.*Mon–Fri · 08:00–17:00.*Bole · 3 km · Live-out.*4,000–6,000/,
    );
  });

  it('marks a job that pays less than the helper asks', async () => {
    await renderHome([createPostMatch({ budgetGap: 500 })]);

    expect(await screen.findByText('Below your wage')).toBeOnTheScreen();
  });

  it.each([
    [{ verification: 'none' }, 'Verify your ID to connect'],
    [{ isUnderReview: true }, 'Your profile is hidden for now'],
  ])('shows the notice of an account with %j', async (account, expectedTitle) => {
    await renderHome([], { me: createMe(account) });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('opens a job', async () => {
    const { user } = await renderHome();

    await user.press(await findButton(/Hanna Tesfaye/));

    expect(getCurrentRoute()).toMatchObject({ name: 'PostDetail', params: { postId: 'post-id' } });
  });

  it.each([
    ['keeps a fresh list', 10_000, 1],
    ['refreshes a stale list', 60_000, 2],
  ])('%s when the user returns to it', async (_, durationMs, expectedRequestCount) => {
    const { user } = await renderHome();
    await user.press(await findButton(/Hanna Tesfaye/));
    await advanceTime(durationMs);

    await act(async () => navigationRef.goBack());

    expect(mockApi.history.get).toHaveLength(expectedRequestCount);
  });

  it('filters by service', async () => {
    const { user } = await renderHome();

    await user.press(await findButton('Laundry'));

    expect(getLastFilters().service).toBe('laundry');
  });

  it('filters by maximum distance', async () => {
    const { user } = await renderHome();

    await user.press(await findButton('Any distance'));
    await user.press(screen.getByRole('radio', { name: 'Within 5 km' }));

    expect(getLastFilters().maxKm).toBe(5);
  });

  it('offers to clear filters that leave no job', async () => {
    const { user } = await renderHome([]);
    await user.press(await findButton('Laundry'));

    await user.press(await findButton('Show all jobs'));

    expect(await findButton('Laundry')).not.toBeSelected();
  });

  it('leads to the profile when no job matches', async () => {
    const { user } = await renderHome([]);

    await user.press(await findButton('Edit profile'));

    expect(getCurrentRoute().name).toBe('ProfileEdit');
  });
});
