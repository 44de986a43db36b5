import { screen } from '@testing-library/react-native';

import SubmitButton from '../../../components/forms/submit-button';
import { getButton } from '../../support/interactions';
import { renderScreen, setOnline } from '../../support/render-screen';

const renderOffline = () => renderScreen(() => <SubmitButton label="Send" />, { isOnline: false });

it('is disabled offline, with the reason', async () => {
  await renderOffline();

  expect(getButton('Send')).toBeDisabled();
  expect(screen.getByText(/internet/)).toBeOnTheScreen();
});

it('is enabled on reconnect', async () => {
  await renderOffline();

  await setOnline(true);

  expect(getButton('Send')).toBeEnabled();
});
