import { fireEventAsync, screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/clock';
import { getButton, pressButton } from '../../support/interactions';
import { createRefusal, getRequestBodies, mockApi } from '../../support/mock-api';
import { setOnline } from '../../support/render-screen';
import {
  completeSteps,
  enterIdNumber,
  ID_NUMBER,
  mockStatus,
  renderVerification,
} from '../../support/render-verification';
import {
  createIssuerCodeStatus,
  createPendingStatus,
  createStatus,
} from '../../support/verification-factories';

const CONFIRM_URL = '/verification/confirm-issuer-code';
const RESEND_URL = '/verification/request-issuer-code';

const enterCode = async () => {
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await advanceTime(100);
};

describe('right after the upload', () => {
  beforeEach(async () => {
    mockApi.onPost('/verification').reply(201, createIssuerCodeStatus());
    await renderVerification();
    await completeSteps();
    await pressButton('Send for checking');
    await screen.findByText('Enter the Fayda code');
  });

  it('confirms the code with the submitted number', async () => {
    await enterCode();

    expect(getRequestBodies('post', CONFIRM_URL)).toEqual([
      { idNumber: ID_NUMBER, code: '123456' },
    ]);
  });

  it('offers a new code only after a minute', async () => {
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await advanceTime(61_000);

    expect(getButton('Send a new code')).toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  beforeEach(async () => {
    await renderVerification(createIssuerCodeStatus());
    await enterIdNumber(ID_NUMBER);
  });

  it('names the phone that received the code', () => {
    expect(screen.getByText(/SMS to ••••567/)).toBeOnTheScreen();
  });

  it('requires the number again', async () => {
    await enterIdNumber('');

    await enterCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter the 12-digit number/);
    expect(mockApi.history.post).toEqual([]);
  });

  it('shows the pending check after the right code', async () => {
    mockApi
      .onPost(CONFIRM_URL, { idNumber: ID_NUMBER, code: '123456' })
      .reply(200, createPendingStatus());

    await enterCode();

    expect(screen.getByText('We are checking your ID')).toBeOnTheScreen();
  });

  it.each([
    ['wrong_code', 400, /That code is not right/],
    ['code_expired', 400, /This code no longer works/],
    ['code_attempt_limit', 400, /Too many wrong tries/],
    ['wrong_id_number', 422, /That ID number does not match/],
    ['issuer_unavailable', 503, /not answering/],
  ])('explains %s', async (errorCode, httpStatus, expectedMessage) => {
    mockApi.onPost(CONFIRM_URL).reply(httpStatus, createRefusal(errorCode));

    await enterCode();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('clears a wrong code', async () => {
    mockApi.onPost(CONFIRM_URL).reply(400, createRefusal('wrong_code'));

    await enterCode();

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('says why it returns to the introduction when the submission has expired', async () => {
    mockApi.onPost(CONFIRM_URL).reply(409, createRefusal('submission_expired'));
    mockStatus(createStatus());

    await enterCode();

    expect(screen.getByText('Show that it is you')).toBeOnTheScreen();
    expect(screen.getByText(/This ID check took too long/)).toBeOnTheScreen();
  });

  it('requests a new code', async () => {
    mockApi.onPost(RESEND_URL, { idNumber: ID_NUMBER }).reply(200, createIssuerCodeStatus());

    await pressButton('Send a new code');

    expect(await screen.findByText('We sent you a new code.')).toBeOnTheScreen();
  });

  it('gives the next time at the limit of codes', async () => {
    const refusal = createRefusal('issuer_code_limit', { retryAt: '2027-01-09T06:30:00Z' });
    mockApi.onPost(RESEND_URL).reply(429, refusal);

    await pressButton('Send a new code');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /too many Fayda codes.*Tomorrow, 09:30/,
    );
  });

  it('does not confirm while offline', async () => {
    await setOnline(false);

    await enterCode();

    expect(getButton('Continue')).toBeDisabled();
    expect(mockApi.history.post).toEqual([]);
  });

  it('starts again for another number', async () => {
    await pressButton('Wrong ID number? Start again');

    expect(screen.getByText('Verify your identity')).toBeOnTheScreen();
  });
});
