import { screen, waitFor } from '@testing-library/react-native';

import AppLockSwitch from '../../../components/app-lock/app-lock-switch';
import { usePreferencesStore } from '../../../stores/preferences-store';
import { renderScreen } from '../../support/render-screen';

const toggleLock = async (result) => {
  const { user, platform } = await renderScreen(AppLockSwitch);
  platform.biometrics.authenticate.mockResolvedValue(result);
  const lockSwitch = screen.getByRole('switch', { name: 'App lock' });
  await user.press(lockSwitch);
  await waitFor(() => expect(lockSwitch).toBeEnabled());
};

it.each([
  { isEnabled: false, result: 'success', expected: true },
  { isEnabled: false, result: 'cancelled', expected: false },
  { isEnabled: false, result: 'unavailable', expected: false },
  { isEnabled: true, result: 'success', expected: false },
  { isEnabled: true, result: 'failed', expected: true },
])('goes from $isEnabled to $expected on $result', async ({ isEnabled, result, expected }) => {
  usePreferencesStore.setState({ isAppLockEnabled: isEnabled });

  await toggleLock(result);

  expect(usePreferencesStore.getState().isAppLockEnabled).toBe(expected);
});

it('explains that the device needs a screen lock', async () => {
  await toggleLock('unavailable');

  expect(screen.getByText('Set a screen lock first')).toBeOnTheScreen();
});
