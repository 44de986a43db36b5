import { screen } from '@testing-library/react-native';

import openapi from '../../../../server/openapi.json';
import { QUERY_KEYS } from '../../../constants/query-keys';
import en from '../../../locales/en.json';
import VerificationScreen from '../../../screens/verification/verification-screen';
import { queryClient } from '../../../services/query-client';
import { useAuthStore } from '../../../stores/auth-store';
import { playSuccessHaptic } from '../../../utils/haptics';
import { advanceTime } from '../../support/clock';
import { createMe } from '../../support/factories';
import { getButton, pressButton } from '../../support/interactions';
import { deferResponse, mockApi } from '../../support/mock-api';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';
import { mockStatus, renderVerification } from '../../support/render-verification';
import {
  createPassedStatus,
  createPendingStatus,
  createRejectedStatus,
  createStatus,
} from '../../support/verification-factories';

jest.mock('../../../utils/haptics');

const POLL_TIMEOUT_MS = 16_000;

describe('without a status', () => {
  it('shows a skeleton', async () => {
    deferResponse(mockApi.onGet('/verification/status'));

    await renderScreen(VerificationScreen);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('retries after an error', async () => {
    mockApi.onGet('/verification/status').networkErrorOnce();
    await renderVerification();

    await pressButton('Try again');

    expect(await screen.findByText('Show that it is you')).toBeOnTheScreen();
  });

  it('lets an offline user leave', async () => {
    await renderVerification(createStatus(), { isOnline: false });

    await pressButton('Look around first');

    expect(getCurrentRoute().name).toBe('Previous');
  });
});

describe('introduction', () => {
  it('asks for consent before step 1', async () => {
    await renderVerification();

    await pressButton('Verify my ID');

    expect(screen.getByText(/From Wabi 30 days after the check/)).toBeOnTheScreen();
    expect(screen.queryByText('Verify your identity')).toBeNull();
  });

  it('continues onboarding on "Look around first"', async () => {
    await renderVerification(createStatus(), { canGoBack: false });

    await pressButton('Look around first');

    expect(useAuthStore.getState().isVerificationStepDone).toBe(true);
  });

  it('warns of an unavailable issuer', async () => {
    await renderVerification(createStatus({ isIssuerAvailable: false }));

    expect(await screen.findByText(/Fayda is not answering now/)).toBeOnTheScreen();
  });
});

describe('pending', () => {
  it('becomes slow after a minute', async () => {
    await renderVerification(createPendingStatus());
    await screen.findByText('We are checking your ID');

    await advanceTime(61_000);

    expect(screen.getByText('This is taking longer')).toBeOnTheScreen();
  });

  it('says when a moderator has the check', async () => {
    await renderVerification(createPendingStatus({ isAwaitingModerator: true }));

    expect(await screen.findByText('A person is checking it')).toBeOnTheScreen();
  });
});

describe('a pass found by polling', () => {
  beforeEach(async () => {
    await renderVerification(createPendingStatus());
    await screen.findByText('We are checking your ID');
    mockStatus(createPassedStatus());
    mockApi.onGet('/me').reply(200, createMe());
    await advanceTime(POLL_TIMEOUT_MS);
  });

  it('shows the badge', () => {
    expect(screen.getByText('ID Verified')).toBeOnTheScreen();
  });

  it('plays the success haptic', () => {
    expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  it('updates the cached user', async () => {
    await advanceTime(100);

    expect(queryClient.getQueryData(QUERY_KEYS.me).verification).toBe('verified');
  });

  it('ends the polling', async () => {
    mockApi.resetHistory();

    await advanceTime(POLL_TIMEOUT_MS);

    expect(mockApi.history.get.map(({ url }) => url)).not.toContain('/verification/status');
  });
});

describe('rejected', () => {
  it.each(openapi.components.schemas.RejectionReason.enum)(
    'has its own explanation of %s',
    async (reason) => {
      await renderVerification(createRejectedStatus({ reason }));

      expect(await screen.findByText(en.verification.reasons[reason].message)).toBeOnTheScreen();
      expect(screen.queryAllByText(/^verification\./)).toEqual([]);
    },
  );

  it('gives general advice for a reason that it does not know', async () => {
    await renderVerification(createRejectedStatus({ reason: 'added_later' }));

    expect(await screen.findByText('We could not verify you')).toBeOnTheScreen();
  });

  it('shows the support contact for an ID that is already registered', async () => {
    mockApi.onGet('/config').reply(200, { supportContact: 'help@wabi.example' });

    await renderVerification(createRejectedStatus({ reason: 'id_already_registered' }));

    expect(await screen.findByText('help@wabi.example')).toBeOnTheScreen();
  });

  it('counts the remaining attempts', async () => {
    await renderVerification(createRejectedStatus({ remainingAttempts: 1 }));

    expect(await screen.findByText('1 try left')).toBeOnTheScreen();
  });
});

describe('attempt limit', () => {
  beforeEach(async () => {
    await renderVerification(
      createRejectedStatus({ remainingAttempts: 0, retryAt: '2027-01-09T06:30:20Z' }),
    );
    await screen.findByText('You used all 3 tries for today.');
  });

  it('gives the next allowed minute instead of a new attempt', () => {
    expect(screen.getByText('Tomorrow, 09:31')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('keeps the advice for the last rejection', () => {
    expect(screen.getByText('Use your own ID')).toBeOnTheScreen();
  });

  it('offers a new attempt once the limit lifts', async () => {
    mockStatus(createRejectedStatus({ remainingAttempts: 1 }));

    await advanceTime(POLL_TIMEOUT_MS);

    expect(getButton('Try again')).toBeOnTheScreen();
  });
});
