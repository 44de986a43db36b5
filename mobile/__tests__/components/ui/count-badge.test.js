import { render, screen } from '@testing-library/react-native';

import CountBadge from '../../../components/ui/count-badge';

it.each([
  [99, '99'],
  [100, '99+'],
])('shows a count of %i as %s', (count, expectedText) => {
  render(<CountBadge count={count} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('renders nothing for a count of 0', () => {
  render(<CountBadge count={0} />);

  expect(screen.toJSON()).toBeNull();
});
