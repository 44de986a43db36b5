import AsyncStorage from '@react-native-async-storage/async-storage';

import { signOut } from '../../services/auth-service';
import { queryClient } from '../../services/query-client';
import { endSession, startSession } from '../../services/session-service';
import { configureTokenStorage } from '../../services/token-storage';
import { useAuthStore } from '../../stores/auth-store';
import { getDraft, setDraft } from '../../stores/chat-store';
import { CONNECTION_ID, createMessage, MY_USER_ID } from '../support/chat-factories';
import {
  completeHandshake,
  emitFrame,
  enqueueBody,
  refuseLastMessage,
  restartApp,
  startApp,
  stopApp,
} from '../support/chat-session';
import { createMe } from '../support/factories';
import { createFakePlatform } from '../support/fake-platform';
import { getLatestSocket, getSentBodies } from '../support/fake-web-socket';

beforeEach(() => {
  configureTokenStorage(createFakePlatform().secureStore);
  startApp();
});

afterEach(stopApp);

it('uses an encrypted socket for an HTTPS API', () => {
  expect(getLatestSocket().url).toBe('wss://api.test/ws');
});

describe('an unsent message', () => {
  const getStoredKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('outbox'));

  const signInAfterExpiry = async (userId) => {
    await refuseLastMessage('invalid_token');
    await startSession({ token: 'new-token', user: createMe({ id: userId }) });
    restartApp(userId);
    await completeHandshake();
  };

  beforeEach(async () => {
    await completeHandshake();
    await enqueueBody('1');
  });

  it('is sent when its sender signs in again after the token expired', async () => {
    await signInAfterExpiry(MY_USER_ID);

    expect(getSentBodies()).toEqual(['1']);
  });

  it('is deleted when another user signs in after the token expired', async () => {
    await signInAfterExpiry('next-user-id');

    expect(await getStoredKeys()).toEqual([]);
  });

  it('is deleted by a sign-out, also during its write', async () => {
    await Promise.all([enqueueBody('2'), signOut()]);

    expect(await getStoredKeys()).toEqual([]);
  });
});

describe('the session', () => {
  beforeEach(completeHandshake);

  it.each([
    ['account_suspended', 'suspended'],
    ['invalid_token', 'expired'],
    ['service_unavailable', 'signedIn'],
  ])('after the error %s has the status %s', async (error, expectedStatus) => {
    await emitFrame({ type: 'error', error });

    expect(useAuthStore.getState().status).toBe(expectedStatus);
  });

  it('caches no frame that arrives after a suspension', async () => {
    await emitFrame({ type: 'error', error: 'account_suspended' });

    await emitFrame({ type: 'message.new', message: createMessage(1) });

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  it('leaves no draft when it ends', async () => {
    setDraft(CONNECTION_ID, 'Selam');

    await endSession();

    expect(getDraft(CONNECTION_ID)).toBe('');
  });

  it.each([
    ['user.updated', ['me']],
    ['user.updated', ['verification', 'status']],
    ['ready', ['verification', 'status']],
    ['ready', ['users', 'user-id']],
    ['ready', ['posts', 'post-id']],
  ])('on %s invalidates the query %j', async (type, queryKey) => {
    queryClient.setQueryData(queryKey, {});

    await emitFrame({ type });

    expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
  });
});
