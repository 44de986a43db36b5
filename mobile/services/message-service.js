import { apiClient } from './api-client';

/** @typedef {import('../types/api').components['schemas']['MessageResponse']} Message */

/**
 * Returns one page, newest first. `after` and `before` are exclusive sequence numbers.
 * @returns {Promise<{items: Message[], nextCursor: string | null}>}
 */
export const fetchMessages = async (connectionId, { after, before, cursor }) => {
  const params = { after, before, cursor };
  return (await apiClient.get(`/connections/${connectionId}/messages`, { params })).data;
};
