import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { signOut } from '../../services/auth-service';
import { queryClient } from '../../services/query-client';
import { restoreSession, startSession } from '../../services/session-service';
import { initializeApp } from '../../services/startup-service';
import { readToken, readUnrevokedTokens, writeToken } from '../../services/token-storage';
import { useAuthStore } from '../../stores/auth-store';
import { createMe } from '../support/factories';
import { createFakePlatform } from '../support/fake-platform';
import { mockApi } from '../support/mock-api';

let platform;

const signIn = (user = createMe()) => startSession({ token: 'secret-token', user });

const restartApp = async () => {
  useAuthStore.setState({ token: null });
  await restoreSession();
};

beforeEach(async () => {
  platform = createFakePlatform();
  await initializeApp(platform);
});

describe('startSession', () => {
  it('keeps the token out of AsyncStorage', async () => {
    await signIn();

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toContain('secret-token');
  });

  it('signs in when the secure store cannot be written', async () => {
    platform.secureStore.setItem.mockRejectedValue(new Error('Keystore failure'));

    await signIn();

    expect(useAuthStore.getState().status).toBe('signedIn');
  });
});

describe('restoreSession', () => {
  it.each([
    ['signedIn', createMe()],
    ['registering', null],
  ])('resumes a session with the status %s', async (status, user) => {
    await signIn(user);

    await restartApp();

    expect(useAuthStore.getState()).toMatchObject({ status, token: 'secret-token' });
  });

  it('discards a token that the iOS keychain kept across a reinstall', async () => {
    await writeToken('token-of-previous-install');
    await AsyncStorage.clear();

    await restoreSession();

    expect(useAuthStore.getState()).toMatchObject({ status: 'signedOut', token: null });
    expect(await readToken()).toBeNull();
  });

  it('signs out when the secure store throws', async () => {
    await signIn();
    platform.secureStore.getItem.mockRejectedValue(new Error('Keystore failure'));
    platform.secureStore.removeItem.mockRejectedValue(new Error('Keystore failure'));

    await restartApp();

    expect(useAuthStore.getState()).toMatchObject({ status: 'expired', token: null });
  });
});

describe('signOut', () => {
  beforeEach(() => signIn());

  const signOutOffline = async () => {
    onlineManager.setOnline(false);
    mockApi.onPost('/auth/sign-out').networkError();
    await signOut();
    await waitFor(() => expect(mockApi.history.post).toHaveLength(1));
  };

  it('revokes the token', async () => {
    mockApi.onPost('/auth/sign-out').reply(204);

    await signOut();

    await waitFor(async () => expect(await readUnrevokedTokens()).toEqual([]));
    expect(mockApi.history.post[0].headers.Authorization).toBe('Bearer secret-token');
  });

  it('ends the session offline', async () => {
    await signOutOffline();

    expect(useAuthStore.getState()).toMatchObject({ status: 'signedOut', token: null });
  });

  it('clears the cache offline', async () => {
    await signOutOffline();

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  it('revokes the token of an offline sign-out when the network returns', async () => {
    await signOutOffline();
    mockApi.onPost('/auth/sign-out').reply(204);

    onlineManager.setOnline(true);

    await waitFor(async () => expect(await readUnrevokedTokens()).toEqual([]));
    expect(mockApi.history.post[1].headers.Authorization).toBe('Bearer secret-token');
  });
});
