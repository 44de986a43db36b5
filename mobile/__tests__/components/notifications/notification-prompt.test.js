import { screen, waitFor } from '@testing-library/react-native';

import NotificationPrompt from '../../../components/notifications/notification-prompt';
import { usePreferencesStore } from '../../../stores/preferences-store';
import { createFakePlatform } from '../../support/fake-platform';
import { getButton } from '../../support/interactions';
import { renderScreen } from '../../support/render-screen';

const TITLE = 'Do not miss a reply';

const renderPrompt = async (status = 'undetermined') => {
  const platform = createFakePlatform();
  platform.push.getPermission.mockResolvedValue({ status, canAskAgain: true });
  const rendered = await renderScreen(NotificationPrompt, { platform });
  await screen.findByText(TITLE);
  return rendered;
};

// Android reports `denied` before the first request.
it.each(['undetermined', 'denied'])(
  'explains before requesting the %s permission',
  async (status) => {
    const { platform } = await renderPrompt(status);

    expect(platform.push.requestPermission).not.toHaveBeenCalled();
  },
);

it.each(['granted', 'denied'])('disappears once the permission is %s', async (status) => {
  const { user, platform } = await renderPrompt();
  platform.push.requestPermission.mockResolvedValue({ status, canAskAgain: false });

  await user.press(getButton('Turn on'));

  await waitFor(() => expect(screen.queryByText(TITLE)).toBeNull());
});

it('stores a dismissal', async () => {
  const { user } = await renderPrompt();

  await user.press(getButton('Not now'));

  expect(screen.queryByText(TITLE)).toBeNull();
  expect(usePreferencesStore.getState().isNotificationPromptDismissed).toBe(true);
});
