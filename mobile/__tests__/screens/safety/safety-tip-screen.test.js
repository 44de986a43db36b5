import { screen } from '@testing-library/react-native';

import { TIP_IDS_BY_ROLE } from '../../../constants/safety-tips';
import SafetyTipScreen from '../../../screens/safety/safety-tip-screen';
import { getButton } from '../../support/interactions';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';

const TIP_PARAMS = Object.entries(TIP_IDS_BY_ROLE).flatMap(([role, tipIds]) =>
  tipIds.map((tipId) => ({ role, tipId })),
);

const renderTip = (params) => renderScreen(SafetyTipScreen, { params, me: null });

it.each(TIP_PARAMS)('has text for every point of the $role tip $tipId', async (params) => {
  await renderTip(params);

  expect(screen.queryAllByText(/^safety\./)).toHaveLength(0);
});

it('continues with the next tip of the role', async () => {
  const { user } = await renderTip({ role: 'family', tipId: 'terms' });

  await user.press(getButton('Next tip'));

  expect(screen.getByText('See the ID, never keep it')).toBeOnTheScreen();
});

it('goes back after the last tip', async () => {
  const { user } = await renderTip({ role: 'helper', tipId: 'minimumAge' });

  await user.press(getButton('Done'));

  expect(getCurrentRoute().name).toBe('Previous');
});
