import { apiClient } from '../../services/api-client';
import { startSession } from '../../services/session-service';
import { configureTokenStorage } from '../../services/token-storage';
import { useAuthStore } from '../../stores/auth-store';
import { createMe } from '../support/factories';
import { createFakePlatform } from '../support/fake-platform';
import { createRefusal, mockApi } from '../support/mock-api';

const requestAndGetError = () => apiClient.get('/me').catch((error) => error);

const replyAfterUserChange = (status, body) =>
  mockApi.onGet('/me').reply(async () => {
    await startSession({ token: 'second-token', user: createMe({ id: 'second-user-id' }) });
    return [status, body];
  });

beforeEach(async () => {
  configureTokenStorage(createFakePlatform().secureStore);
  await startSession({ token: 'first-token', user: createMe() });
});

it('sends the bearer token', async () => {
  mockApi.onGet('/me').reply(200);

  await apiClient.get('/me');

  expect(mockApi.history.get[0].headers.Authorization).toBe('Bearer first-token');
});

it('converts a refusal to an ApiError', async () => {
  const details = { fields: { bio: 'too_long' }, retryAt: '2027-01-09T06:00:00Z' };
  mockApi.onGet('/me').reply(429, { error: 'some_limit', message: 'Too many', ...details });

  expect(await requestAndGetError()).toMatchObject({
    name: 'ApiError',
    code: 'some_limit',
    message: 'Too many',
    status: 429,
    ...details,
  });
});

it.each([
  ['network_error', (handler) => handler.networkError()],
  ['timeout', (handler) => handler.timeout()],
  ['service_unavailable', (handler) => handler.reply(502, '<html>Bad Gateway</html>')],
])('reports %s as an ApiError', async (code, mockFailure) => {
  mockFailure(mockApi.onGet('/me'));

  expect(await requestAndGetError()).toMatchObject({ name: 'ApiError', code });
});

it.each([
  [401, 'invalid_token', 'expired'],
  [403, 'account_suspended', 'suspended'],
  [403, 'verification_required', 'signedIn'],
])('after %i %s the session status is %s', async (status, code, expectedStatus) => {
  mockApi.onGet('/me').reply(status, createRefusal(code));

  await requestAndGetError();

  expect(useAuthStore.getState().status).toBe(expectedStatus);
});

it('rejects a response that arrives after another user has signed in', async () => {
  replyAfterUserChange(200, createMe());

  expect(await requestAndGetError()).toMatchObject({ code: 'invalid_token' });
});

it("keeps the session after a 401 for the previous user's token", async () => {
  replyAfterUserChange(401, createRefusal('invalid_token'));

  await requestAndGetError();

  expect(useAuthStore.getState().token).toBe('second-token');
});

it.each([
  [401, 'invalid_token'],
  [403, 'account_suspended'],
])('keeps the session after %i %s for a request with its own token', async (status, code) => {
  mockApi.onPost('/auth/sign-out').reply(status, createRefusal(code));
  const headers = { Authorization: 'Bearer signed-out-token' };

  await apiClient.post('/auth/sign-out', null, { headers }).catch(() => {});

  expect(useAuthStore.getState().status).toBe('signedIn');
});
