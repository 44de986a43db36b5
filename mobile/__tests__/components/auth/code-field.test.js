import { screen } from '@testing-library/react-native';

import CodeField from '../../../components/auth/code-field';
import CodeInput from '../../../components/ui/code-input';
import { ApiError } from '../../../services/api-error';
import { renderScreen } from '../../support/render-screen';

const NETWORK_ERROR = new ApiError({ code: 'network_error' });

const renderField = (error, options) =>
  renderScreen(() => <CodeField value="481902" error={error} />, options);

const getInputError = () => screen.UNSAFE_getByType(CodeInput).props.error;

it('marks a refused code as wrong', async () => {
  await renderField(new ApiError({ code: 'wrong_code', status: 400 }));

  expect(getInputError()).toMatch(/code/);
});

it('reports a network failure without marking the code as wrong', async () => {
  await renderField(NETWORK_ERROR);

  expect(screen.getByRole('alert')).toHaveTextContent(/could not reach Wabi/);
  expect(getInputError()).toBe(false);
});

it('hides a network failure while offline', async () => {
  await renderField(NETWORK_ERROR, { isOnline: false });

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
