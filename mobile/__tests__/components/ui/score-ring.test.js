import { screen } from '@testing-library/react-native';

import ScoreRing from '../../../components/ui/score-ring';
import { COLORS } from '../../../constants/theme';
import { renderScreen } from '../../support/render-screen';

it('names the score for screen readers', async () => {
  await renderScreen(() => <ScoreRing score={98} />);

  expect(screen.getByRole('img', { name: '98% match' })).toBeOnTheScreen();
});

it.each([
  [80, 'primary'],
  [79, 'amber'],
])('draws a score of %i in %s', async (score, colorToken) => {
  await renderScreen(() => <ScoreRing score={score} />);

  const arc = screen.UNSAFE_getByProps({ strokeLinecap: 'round' });
  expect(arc.props.stroke).toBe(COLORS.light[colorToken]);
});
