import { screen } from '@testing-library/react-native';

import Screen from '../../../components/ui/screen';
import { renderScreen, setOnline } from '../../support/render-screen';

it('shows the Offline bar while offline', async () => {
  await renderScreen(() => <Screen />, { isOnline: false });

  expect(screen.getByRole('status', { name: /Offline/ })).toBeOnTheScreen();
});

it('removes the Offline bar on reconnect', async () => {
  await renderScreen(() => <Screen scrollable />, { isOnline: false });

  await setOnline(true);

  expect(screen.queryByRole('status')).not.toBeOnTheScreen();
});
