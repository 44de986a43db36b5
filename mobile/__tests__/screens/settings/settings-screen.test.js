import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import SettingsScreen from '../../../screens/settings/settings-screen';
import { useAuthStore } from '../../../stores/auth-store';
import { enqueueMessage } from '../../../stores/outbox-store';
import { usePreferencesStore } from '../../../stores/preferences-store';
import { createFakePlatform } from '../../support/fake-platform';
import { findButton, getButton } from '../../support/interactions';
import { deferResponse, getRequestBodies, mockApi } from '../../support/mock-api';
import { renderScreen } from '../../support/render-screen';

const getSwitch = (name) => screen.getByRole('switch', { name });

const renderWithoutPermission = async ({ canAskAgain }) => {
  const platform = createFakePlatform();
  platform.push.getPermission.mockResolvedValueOnce({ status: 'denied', canAskAgain });
  const { user } = await renderScreen(SettingsScreen, { platform });
  const banner = await findButton(/Notifications are off/);
  return { user, platform, banner };
};

describe('language and time', () => {
  it('switches the language at once', async () => {
    const { user } = await renderScreen(SettingsScreen);
    await user.press(getButton(/Language/));

    await user.press(screen.getByRole('radio', { name: 'አማርኛ' }));

    expect(await screen.findByText('ቅንብሮች')).toBeOnTheScreen();
  });

  it.each([
    ['calendar', /Calendar/, 'Today: 30 Tahsas 2019 E.C.'],
    ['clock', /Clock/, 'For example: 2:00 morning'],
  ])('selects the Ethiopian %s by its example', async (preference, name, example) => {
    const { user } = await renderScreen(SettingsScreen);
    await user.press(getButton(name));

    await user.press(screen.getByText(example));

    expect(usePreferencesStore.getState()[preference]).toBe('ethiopian');
  });
});

describe('notifications', () => {
  it('shows a toggle as changed while it is saved', async () => {
    deferResponse(mockApi.onPatch('/me'));
    const { user } = await renderScreen(SettingsScreen);

    await user.press(getSwitch('New messages'));

    await waitFor(() => expect(getSwitch('New messages')).not.toBeChecked());
    expect(getRequestBodies('patch', '/me')).toEqual([
      { notificationSettings: { requests: true, messages: false, verification: true } },
    ]);
  });

  it('reverts a toggle when the save fails', async () => {
    mockApi.onPatch('/me').networkError();
    const { user } = await renderScreen(SettingsScreen);

    await user.press(getSwitch('New messages'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/We could not reach Wabi/);
    expect(getSwitch('New messages')).toBeChecked();
  });

  it('disables the toggles offline', async () => {
    await renderScreen(SettingsScreen, { isOnline: false });

    expect(getSwitch('New messages')).toBeDisabled();
  });

  it('requests a permission that can still be requested', async () => {
    const { user, platform, banner } = await renderWithoutPermission({ canAskAgain: true });

    await user.press(banner);

    expect(platform.push.requestPermission).toHaveBeenCalledWith({
      channelName: 'Requests and messages',
    });
  });

  it('opens the system settings for a denied permission', async () => {
    const { user, platform, banner } = await renderWithoutPermission({ canAskAgain: false });

    await user.press(banner);

    expect(platform.system.openSettings).toHaveBeenCalledTimes(1);
  });

  it('detects a permission that was granted in the system settings', async () => {
    const { banner } = await renderWithoutPermission({ canAskAgain: false });

    await act(async () => focusManager.onFocus());

    await waitFor(() => expect(banner).not.toBeOnTheScreen());
  });
});

describe('sign-out', () => {
  it('ends the session after a confirmation', async () => {
    const { user } = await renderScreen(SettingsScreen);
    await user.press(getButton(/Sign out/));

    await user.press(screen.getByLabelText('Sign out'));

    await waitFor(() => expect(useAuthStore.getState().status).toBe('signedOut'));
  });

  it('warns about unsent messages', async () => {
    await enqueueMessage({ connectionId: 'connection-id', senderId: 'my-user-id', body: 'Selam' });
    const { user } = await renderScreen(SettingsScreen);

    await user.press(getButton(/Sign out/));

    expect(screen.getByText(/1 message has not been sent/)).toBeOnTheScreen();
  });
});
