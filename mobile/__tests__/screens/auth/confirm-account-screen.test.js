import { screen } from '@testing-library/react-native';

import ConfirmAccountScreen from '../../../screens/auth/confirm-account-screen';
import { getButton } from '../../support/interactions';
import { createRefusal, getRequestBodies, mockApi } from '../../support/mock-api';
import { renderScreen } from '../../support/render-screen';

const CREDENTIALS = { phone: '+251911234567', code: '481516' };

const renderConfirmAccount = () =>
  renderScreen(ConfirmAccountScreen, { me: null, params: CREDENTIALS });

const submitIdNumber = async (text) => {
  const { user } = await renderConfirmAccount();
  await user.paste(screen.getByLabelText('Fayda ID number (FIN)'), text);
  await user.press(getButton('Continue'));
};

it('sends the digits of a pasted ID number with the code', async () => {
  await submitIdNumber('1234-5678 9012');

  expect(getRequestBodies('post', '/auth/verify')).toEqual([
    { ...CREDENTIALS, idNumber: '123456789012' },
  ]);
});

it.each([
  ['1234', /Enter the 12-digit number/],
  ['1234 5678 9012 3456', /16-digit number from the front/],
])('refuses %s without using an attempt', async (text, expected) => {
  await submitIdNumber(text);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

it('explains a wrong ID number', async () => {
  mockApi.onPost('/auth/verify').reply(400, createRefusal('wrong_id_number'));

  await submitIdNumber('123456789012');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That ID number does not match/);
});

it('detaches the number only after a confirmation', async () => {
  const { user } = await renderConfirmAccount();
  await user.press(getButton('This is not my account'));

  await user.press(getButton('Start a new account'));

  expect(getRequestBodies('post', '/auth/verify')).toEqual([
    { ...CREDENTIALS, detachAccount: true },
  ]);
});
