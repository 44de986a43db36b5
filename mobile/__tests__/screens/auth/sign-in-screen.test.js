import { screen, waitFor } from '@testing-library/react-native';

import SignInScreen from '../../../screens/auth/sign-in-screen';
import { findButton, getButton } from '../../support/interactions';
import { createRefusal, getRequestBodies, mockApi } from '../../support/mock-api';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';

const RESEND_AT = '2027-01-08T09:01:00Z';

const submitPhone = async (text) => {
  const { user } = await renderScreen(SignInScreen, { me: null });
  await user.paste(screen.getByLabelText('Phone number'), text);
  await user.press(getButton('Send me a code'));
  return user;
};

beforeEach(() => {
  mockApi.onPost('/auth/request-code').reply(200, { resendAt: RESEND_AT });
});

it.each([
  ['0911 23 45 67', '+251911234567'],
  ['911234567', '+251911234567'],
  ['+251 (0) 91-123-4567', '+251911234567'],
  ['0712345678', '+251712345678'],
])('requests a code for %s as %s', async (text, phone) => {
  await submitPhone(text);

  expect(getRequestBodies('post', '/auth/request-code')).toEqual([{ phone, language: 'en' }]);
});

it('does not repeat the prefix of an autofilled number', async () => {
  const { user } = await renderScreen(SignInScreen, { me: null });

  await user.paste(screen.getByLabelText('Phone number'), '+251 911234567');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('911234567');
});

it('opens the code screen after the code is sent', async () => {
  await submitPhone('0911234567');

  const params = { phone: '+251911234567', resendAt: RESEND_AT };
  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'Code', params }));
});

it.each(['', '0911', '+254712345678'])('refuses "%s" without a request', async (text) => {
  await submitPhone(text);

  expect(await screen.findByText(/Enter an Ethiopian mobile number/)).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

it('keeps the typed number when the server is unreachable', async () => {
  mockApi.onPost('/auth/request-code').networkError();

  await submitPhone('0911 23 45 67');

  expect(await screen.findByRole('alert')).toHaveTextContent(/We could not reach Wabi/);
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0911 23 45 67');
});

it('lets a rate-limited user enter the code that was already sent', async () => {
  const refusal = createRefusal('code_request_limit', { retryAt: RESEND_AT });
  mockApi.onPost('/auth/request-code').reply(429, refusal);
  const user = await submitPhone('0911234567');

  await user.press(await findButton('I already have a code'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Code', params: { phone: '+251911234567' } });
});

it.each([
  ['Safety tips and help lines', 'SafetyTips'],
  ['English', 'Language'],
])('the button "%s" opens %s', async (name, expectedRouteName) => {
  const { user } = await renderScreen(SignInScreen, { me: null });

  await user.press(getButton(name));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});
