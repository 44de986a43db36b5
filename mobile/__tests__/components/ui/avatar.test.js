import { render, screen } from '@testing-library/react-native';

import Avatar from '../../../components/ui/avatar';

it.each([
  ['Almaz Kebede Tesfaye', 'AK'],
  ['  hanna  ', 'H'],
  ['አልማዝ ከበደ', 'አ'],
  ['🌼 Meron', '🌼M'],
])('shows %j as the initials %s', (name, initials) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
