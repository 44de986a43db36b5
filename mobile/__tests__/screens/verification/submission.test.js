import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { startCachePersistence } from '../../../services/cache-persistence';
import { advanceTime } from '../../support/clock';
import { getButton, pressButton } from '../../support/interactions';
import { createRefusal, deferResponse, mockApi } from '../../support/mock-api';
import { setOnline } from '../../support/render-screen';
import {
  completeSteps,
  findIdNumberInput,
  ID_NUMBER,
  mockStatus,
  renderVerification,
} from '../../support/render-verification';
import {
  createPendingStatus,
  createRejectedStatus,
  createStatus,
} from '../../support/verification-factories';

const POLL_INTERVAL_MS = 15_000;

const renderSummary = async (status) => {
  const result = await renderVerification(status);
  await completeSteps();
  return result;
};

const sendSubmission = async (label = 'Send for checking') => {
  await pressButton(label);
  await advanceTime(100);
};

const mockUpload = () => mockApi.onPost('/verification');

describe('an accepted upload', () => {
  beforeEach(() => {
    mockUpload().reply(201, createPendingStatus());
  });

  it('carries the identity and the five photos in capture order', async () => {
    await renderSummary();

    await sendSubmission();

    expect([...mockApi.history.post[0].data]).toEqual([
      ['idNumber', ID_NUMBER],
      ['dob', '1995-03-10'],
      ['blink', 'true'],
      ['idPhoto', 'file:///still-1.jpg'],
      ['selfie', 'file:///still-2.jpg'],
      ['livenessFrames', 'file:///still-3.jpg'],
      ['livenessFrames', 'file:///still-4.jpg'],
      ['livenessFrames', 'file:///still-5.jpg'],
    ]);
  });

  it('leaves no photo on the phone', async () => {
    const { fileUris } = await renderSummary();

    await sendSubmission();

    expect(fileUris.size).toBe(0);
  });

  it('stores the status without the ID number', async () => {
    await startCachePersistence('my-user-id');
    await renderSummary();

    await sendSubmission();
    await advanceTime(POLL_INTERVAL_MS);

    const storedText = JSON.stringify(AsyncStorage.multiSet.mock.calls);
    expect(storedText).toContain('remainingAttempts');
    expect(storedText).not.toContain(ID_NUMBER);
  });
});

describe('an upload in progress', () => {
  beforeEach(async () => {
    deferResponse(mockUpload());
    await renderSummary();
    await sendSubmission();
  });

  it('shows its progress', async () => {
    await act(async () => mockApi.history.post[0].onUploadProgress({ progress: 0.4 }));

    expect(
      screen.getByRole('progressbar', { name: 'Sending your photos' }),
    ).toHaveAccessibilityValue({ now: 40 });
  });

  it('is aborted when the user goes back', async () => {
    await pressButton('Back');

    expect(mockApi.history.post[0].signal.aborted).toBe(true);
  });
});

describe('a dropped upload', () => {
  it('keeps the photos', async () => {
    mockUpload().networkError();
    const { fileUris } = await renderSummary();

    await sendSubmission();

    expect(screen.getByRole('alert')).toHaveTextContent(/Your photos are still here/);
    expect(fileUris.size).toBe(5);
  });

  it('can be sent again', async () => {
    mockUpload().networkErrorOnce();
    mockUpload().reply(201, createPendingStatus());
    await renderSummary();
    await sendSubmission();

    await sendSubmission('Send again');

    expect(screen.getByText('We are checking your ID')).toBeOnTheScreen();
  });

  it('shows the pending check when only the response was lost', async () => {
    mockUpload().reply(() => {
      mockStatus(createPendingStatus());
      return Promise.reject(new Error('Network Error'));
    });
    await renderSummary();

    await sendSubmission();

    expect(screen.getByText('We are checking your ID')).toBeOnTheScreen();
  });

  it('is not repeated when the server has already decided it', async () => {
    mockUpload().networkError();
    await renderSummary();
    await sendSubmission();
    mockStatus(createRejectedStatus());

    await sendSubmission('Send again');

    expect(screen.getByText('The faces do not match')).toBeOnTheScreen();
    expect(mockApi.history.post).toHaveLength(1);
  });
});

it.each([
  [503, createRefusal('issuer_unavailable'), /The national ID service is not answering/],
  [
    429,
    createRefusal('verification_attempt_limit', { retryAt: '2027-01-09T06:30:00Z' }),
    /You can try again: Tomorrow, 09:30/,
  ],
])('explains a refusal with status %i', async (httpStatus, refusal, expectedMessage) => {
  mockUpload().reply(httpStatus, refusal);
  await renderSummary();

  await sendSubmission();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('disables sending while offline, with the reason', async () => {
  await renderSummary();

  await setOnline(false);

  expect(getButton('Send for checking')).toBeDisabled();
  expect(screen.getByText(/You need internet/)).toBeOnTheScreen();
});

it('disables sending until the issuer is available again', async () => {
  await renderSummary(createStatus({ isIssuerAvailable: false }));
  expect(getButton('Send for checking')).toBeDisabled();

  mockStatus(createStatus());
  await advanceTime(POLL_INTERVAL_MS);

  expect(getButton('Send for checking')).toBeEnabled();
});

it('prefills the next attempt after a rejection', async () => {
  mockUpload().reply(201, createRejectedStatus({ reason: 'id_not_found' }));
  await renderSummary();
  await sendSubmission();

  await pressButton('Try again');

  expect(await findIdNumberInput()).toHaveDisplayValue('4821 7305 1946');
});
