import { create } from 'axios';

import { ApiError, createApiError } from './api-error';
import { endSession } from './session-service';
import { useAuthStore } from '../stores/auth-store';

const REQUEST_TIMEOUT_MS = 20_000;

/** Sends the session's bearer token and rejects with an ApiError. */
export const apiClient = create({
  // The fetch adapter reports no upload progress and cannot send a native `{uri}` file part.
  adapter: 'xhr',
  timeout: REQUEST_TIMEOUT_MS,
});

const isFromCurrentSession = (config) => config.sessionToken === useAuthStore.getState().token;

const addSessionToken = (config) => {
  // The refusal of another token, such as that of the previous user, must not end this session.
  if (config.headers.Authorization) return config;

  const { token } = useAuthStore.getState();
  if (token) config.headers.Authorization = `Bearer ${token}`;
  return { ...config, sessionToken: token };
};

// The caller would otherwise write the previous user's data to the next user's cache.
const rejectStaleResponse = (response) => {
  if (response.config.sessionToken && !isFromCurrentSession(response.config)) {
    throw new ApiError({
      code: 'invalid_token',
      message: `The session ended before the response to ${response.config.url} arrived`,
    });
  }
  return response;
};

const handleFailure = async (axiosError) => {
  const error = createApiError(axiosError);
  if (error.status && isFromCurrentSession(axiosError.config)) {
    if (error.code === 'account_suspended') await endSession('suspended');
    else if (error.status === 401 && axiosError.config.sessionToken) await endSession('expired');
  }
  throw error;
};

apiClient.interceptors.request.use(addSessionToken, null, { synchronous: true });
apiClient.interceptors.response.use(rejectStaleResponse, handleFailure);
