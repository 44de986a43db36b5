import { screen } from '@testing-library/react-native';

import RecentReviews from '../../../components/reviews/recent-reviews';
import { createPage } from '../../support/factories';
import { getButton } from '../../support/interactions';
import { mockApi } from '../../support/mock-api';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';
import { createReview } from '../../support/safety-factories';

const COMMENTS = ['First', 'Second', 'Third'];

const renderReviews = (ratingCount = COMMENTS.length) => {
  const reviews = COMMENTS.map((comment) => createReview({ id: comment, comment }));
  mockApi.onGet('/users/user-id/reviews').reply(200, createPage(reviews));
  return renderScreen(() => <RecentReviews userId="user-id" ratingCount={ratingCount} />);
};

it('shows the two newest reviews', async () => {
  await renderReviews();

  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('Third')).toBeNull();
});

it('links to all reviews', async () => {
  const { user } = await renderReviews();

  await user.press(getButton('See all reviews (3)'));

  expect(getCurrentRoute()).toEqual({ name: 'UserReviews', params: { userId: 'user-id' } });
});

it('requests nothing for a user without reviews', async () => {
  await renderReviews(0);

  expect(screen.getByText(/No reviews yet/)).toBeOnTheScreen();
  expect(mockApi.history.get).toHaveLength(0);
});
