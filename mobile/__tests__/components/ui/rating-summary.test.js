import { screen } from '@testing-library/react-native';

import RatingSummary from '../../../components/ui/rating-summary';
import { renderScreen } from '../../support/render-screen';

it('rounds the average to one decimal', async () => {
  await renderScreen(() => <RatingSummary average={4.833} count={6} />);

  expect(screen.getByRole('img', { name: '4.8 out of 5 stars. Reviews: 6' })).toBeOnTheScreen();
});

it('shows New for a user without reviews', async () => {
  await renderScreen(() => <RatingSummary average={null} count={0} />);

  expect(screen.getByText('New')).toBeOnTheScreen();
});
