import { screen } from '@testing-library/react-native';

import SuspendedScreen from '../../../screens/system/suspended-screen';
import { findButton, getButton } from '../../support/interactions';
import { mockApi } from '../../support/mock-api';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';

beforeEach(() => {
  mockApi.onGet('/config').reply(200, { supportContact: 'support@wabi.example' });
});

it('shows the support contact', async () => {
  await renderScreen(SuspendedScreen, { me: null });

  expect(await screen.findByText('support@wabi.example')).toBeOnTheScreen();
});

it('copies the support contact', async () => {
  const { user, platform } = await renderScreen(SuspendedScreen, { me: null });

  await user.press(await findButton(/Wabi support/));

  expect(platform.system.copyText).toHaveBeenCalledWith('support@wabi.example');
});

it('opens the safety tips offline', async () => {
  const { user } = await renderScreen(SuspendedScreen, { me: null, isOnline: false });

  await user.press(getButton('Safety tips and help lines'));

  expect(getCurrentRoute().name).toBe('SafetyTips');
});
