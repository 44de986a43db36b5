import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigation-ref';
import { usePreferencesStore } from '../../../stores/preferences-store';
import { showToast } from '../../../stores/toast-store';
import { createMe } from '../../support/factories';
import { createFakePlatform } from '../../support/fake-platform';
import { findButton, pressButton } from '../../support/interactions';
import { setAppState } from '../../support/mock-app-state';
import { renderApp } from '../../support/render-app';

const renderSettings = async () => {
  const platform = createFakePlatform();
  platform.biometrics.authenticate.mockResolvedValue('cancelled');
  await renderApp({ me: createMe(), platform });
  await act(async () => usePreferencesStore.setState({ isAppLockEnabled: true }));
  await act(async () => navigationRef.navigate('Settings'));
};

const lockApp = async () => {
  await setAppState('background');
  await setAppState('active');
  await screen.findByText('Wabi is locked');
};

it('covers a toast that was above a sheet', async () => {
  await renderSettings();
  await pressButton('Sign out');
  await findButton('Cancel');
  await act(async () => showToast('Saved'));

  await lockApp();

  expect(screen.getByText('Saved', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
