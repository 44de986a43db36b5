import { screen } from '@testing-library/react-native';

import UserReviewsScreen from '../../../screens/reviews/user-reviews-screen';
import { createPage, createProfile } from '../../support/factories';
import { findButton } from '../../support/interactions';
import { mockApi } from '../../support/mock-api';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';
import { createReview } from '../../support/safety-factories';

const renderReviews = (reviews, userId = 'user-id') => {
  mockApi.onGet(`/users/${userId}/reviews`).reply(200, createPage(reviews));
  return renderScreen(UserReviewsScreen, { params: { userId } });
};

it('shows the rating average', async () => {
  mockApi.onGet('/users/user-id').reply(200, createProfile({ ratingAvg: 4.667, ratingCount: 3 }));

  await renderReviews([createReview()]);

  expect(await screen.findByRole('img', { name: '4.7 of 5 stars' })).toBeOnTheScreen();
});

it('shows an anonymised review without a name', async () => {
  await renderReviews([createReview({ authorName: null })]);

  expect(await screen.findByText('Wabi user')).toBeOnTheScreen();
});

it("leads from the user's own empty list to Connections", async () => {
  const { user } = await renderReviews([], 'my-user-id');

  await user.press(await findButton('See my connections'));

  expect(getCurrentRoute().params.screen).toBe('Connections');
});
