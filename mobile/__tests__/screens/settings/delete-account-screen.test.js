import { screen, waitFor } from '@testing-library/react-native';

import DeleteAccountScreen from '../../../screens/settings/delete-account-screen';
import { endSession } from '../../../services/session-service';
import { useAuthStore } from '../../../stores/auth-store';
import { createMe, createProfile } from '../../support/factories';
import { getButton } from '../../support/interactions';
import { createRefusal, getRequestBodies, mockApi } from '../../support/mock-api';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';

const CONFIRMATION = 'Your account was deleted.';

const getSessionStatus = () => useAuthStore.getState().status;

const deleteAccount = async () => {
  const { user } = await renderScreen(DeleteAccountScreen);
  await user.press(getButton('Delete my account'));
  await user.press(getButton('Yes, delete it'));
};

describe('deletion', () => {
  it('signs the user out', async () => {
    mockApi.onDelete('/me').reply(204);

    await deleteAccount();

    expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
    expect(getSessionStatus()).toBe('signedOut');
  });

  it('is confirmed when the closing socket ends the session before the response', async () => {
    mockApi.onDelete('/me').reply(async () => {
      await endSession('expired');
      return [204];
    });

    await deleteAccount();

    expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
    expect(getSessionStatus()).toBe('signedOut');
  });

  it('is not confirmed when the server refuses the token', async () => {
    mockApi.onDelete('/me').reply(401, createRefusal('invalid_token'));

    await deleteAccount();

    await waitFor(() => expect(getSessionStatus()).toBe('expired'));
    expect(screen.queryByText(CONFIRMATION)).toBeNull();
  });

  it('keeps the session after a failure', async () => {
    mockApi.onDelete('/me').networkError();

    await deleteAccount();

    expect(await screen.findByRole('alert')).toHaveTextContent(/We could not reach Wabi/);
    expect(getSessionStatus()).toBe('signedIn');
  });
});

describe('the offer to unlist', () => {
  it("hides a helper's profile", async () => {
    mockApi.onPut('/me/profile').reply(200, createMe());
    const me = createMe({ profile: createProfile({ isAvailable: true }) });
    const { user } = await renderScreen(DeleteAccountScreen, { me });

    await user.press(getButton('Hide my profile'));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
    expect(getRequestBodies('put', '/me/profile')).toMatchObject([{ isAvailable: false }]);
  });

  it('leads a family to its posts', async () => {
    const { user } = await renderScreen(DeleteAccountScreen, { me: createMe({ role: 'family' }) });

    await user.press(getButton('Go to my posts'));

    expect(getCurrentRoute().params).toEqual({ screen: 'Home', params: { view: 'posts' } });
  });
});
