import { screen } from '@testing-library/react-native';

import CountBadge from '../../../components/ui/count-badge';
import { renderComponent } from '../../support/render-component';

it.each([
  [99, '99'],
  [100, '99+'],
])('shows a count of %i as %s', async (count, expectedText) => {
  await renderComponent(<CountBadge count={count} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('renders nothing for a count of 0', async () => {
  await renderComponent(<CountBadge count={0} />);

  expect(screen.toJSON()).toBeNull();
});
