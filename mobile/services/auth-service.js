import { apiClient } from './api-client';
import { endSession } from './session-service';
import { readUnrevokedTokens, writeUnrevokedTokens } from './token-storage';
import { deleteMe } from './user-service';
import { useAuthStore } from '../stores/auth-store';
import { clearOutbox } from '../stores/outbox-store';

/** @typedef {import('../types/api').components['schemas']} Schemas */

/**
 * @param {Schemas['CodeRequest']} body
 * @returns {Promise<Schemas['CodeResponse']>}
 */
export const requestCode = async (body) => (await apiClient.post('/auth/request-code', body)).data;

/**
 * @param {Schemas['SignInRequest']} body
 * @returns {Promise<Schemas['SignInResponse']>}
 */
export const verifyCode = async (body) => (await apiClient.post('/auth/verify', body)).data;

/** Returns whether the server has stopped accepting `token`. */
const revokeToken = async (token) => {
  try {
    await apiClient.post('/auth/sign-out', null, { headers: { Authorization: `Bearer ${token}` } });
    return true;
  } catch (error) {
    return error.status === 401 || error.status === 403;
  }
};

/** Revokes the tokens of earlier sign-outs, which also stops their push notifications. */
export const revokeSignedOutTokens = async () => {
  for (const token of await readUnrevokedTokens()) {
    if (await revokeToken(token)) {
      const tokens = await readUnrevokedTokens();
      await writeUnrevokedTokens(tokens.filter((otherToken) => otherToken !== token));
    }
  }
};

/** Signs out at once. Offline, the token is revoked when the network returns. */
export const signOut = async () => {
  const { token } = useAuthStore.getState();
  await writeUnrevokedTokens([...(await readUnrevokedTokens()), token]);
  await Promise.all([endSession(), clearOutbox()]);
  revokeSignedOutTokens();
};

// apiClient rejects a 2xx response in this way when the session has ended before it arrives.
const isLateSuccess = (error) => error.code === 'invalid_token' && error.status === undefined;

export const deleteAccount = async () => {
  try {
    await deleteMe();
  } catch (error) {
    // The deletion closes the chat socket, which can end the session before the response.
    if (!isLateSuccess(error)) throw error;
  }
  await Promise.all([endSession(), clearOutbox()]);
};
