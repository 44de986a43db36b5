import { screen } from '@testing-library/react-native';

import Avatar from '../../../components/ui/avatar';
import { renderComponent } from '../../support/render-component';

it.each([
  ['Almaz Kebede Tesfaye', 'AK'],
  ['  hanna  ', 'H'],
  ['አልማዝ ከበደ', 'አ'],
  ['🌼 Meron', '🌼M'],
])('shows %j as the initials %s', async (name, initials) => {
  await renderComponent(<Avatar name={name} />);

  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
