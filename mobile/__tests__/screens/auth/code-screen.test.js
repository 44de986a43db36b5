import { screen, waitFor } from '@testing-library/react-native';

import CodeScreen from '../../../screens/auth/code-screen';
import { useAuthStore } from '../../../stores/auth-store';
import { advanceTime, createTimestamp } from '../../support/clock';
import { createMe } from '../../support/factories';
import { getButton } from '../../support/interactions';
import { createRefusal, getRequestBodies, mockApi } from '../../support/mock-api';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';

const PHONE = '+251911234567';

const renderCodeScreen = (resendAt = createTimestamp({ seconds: 60 })) =>
  renderScreen(CodeScreen, { me: null, params: { phone: PHONE, resendAt } });

const enterCode = async (code) => {
  const { user } = await renderCodeScreen();
  await user.paste(screen.getByLabelText('6-digit code'), code);
  return user;
};

it('names the number that the code was sent to', async () => {
  await renderCodeScreen();

  expect(screen.getByText('We sent it by SMS to 091 123 4567.')).toBeOnTheScreen();
});

it('disables Continue for an incomplete code', async () => {
  await enterCode('481');

  expect(getButton('Continue')).toBeDisabled();
});

it.each([
  ['signedIn', createMe()],
  ['registering', null],
])('submits an autofilled code and sets the status %s', async (expectedStatus, user) => {
  mockApi.onPost('/auth/verify', { phone: PHONE, code: '481516' }).reply(200, { token: 't', user });

  await enterCode('481516');

  await waitFor(() => expect(useAuthStore.getState().status).toBe(expectedStatus));
});

it.each([
  ['wrong_code', /That code is not right/],
  ['code_expired', /This code no longer works/],
  ['code_attempt_limit', /Too many wrong tries/],
])('explains the refusal %s', async (errorCode, expectedText) => {
  mockApi.onPost('/auth/verify').reply(400, createRefusal(errorCode));

  await enterCode('481516');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('clears a wrong code for the next attempt', async () => {
  mockApi.onPost('/auth/verify').reply(400, createRefusal('wrong_code'));

  await enterCode('481516');

  await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));
});

it('submits the same code again after a timeout', async () => {
  mockApi.onPost('/auth/verify').timeout();
  const user = await enterCode('481516');
  await screen.findByText(/The internet is too slow/);

  await user.press(getButton('Continue'));

  expect(getRequestBodies('post', '/auth/verify')[1]).toEqual({ phone: PHONE, code: '481516' });
});

it('asks an idle account for its ID number', async () => {
  mockApi.onPost('/auth/verify').reply(403, createRefusal('id_number_required'));

  await enterCode('481516');

  const params = { phone: PHONE, code: '481516' };
  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'ConfirmAccount', params }));
});

it('goes back to change the number', async () => {
  const { user } = await renderCodeScreen();

  await user.press(getButton('Change'));

  expect(getCurrentRoute().name).toBe('Previous');
});

describe('resending', () => {
  it('counts down to resendAt', async () => {
    await renderCodeScreen(createTimestamp({ seconds: 45 }));

    await advanceTime(3000);

    expect(screen.getByText('Send a new code in 0:42')).toBeOnTheScreen();
  });

  it("waits one minute at most when the phone's clock is behind", async () => {
    await renderCodeScreen(createTimestamp({ hours: 6 }));

    expect(screen.getByText('Send a new code in 1:00')).toBeOnTheScreen();
  });

  it('restarts the countdown after a new code is sent', async () => {
    mockApi.onPost('/auth/request-code').reply(200, { resendAt: createTimestamp({ seconds: 60 }) });
    const { user } = await renderCodeScreen(createTimestamp({ seconds: 0 }));

    await user.press(getButton('Send a new code'));

    expect(await screen.findByText(/Send a new code in/)).toBeOnTheScreen();
  });
});
