import { apiClient } from './api-client';

/** @typedef {import('../types/api').components['schemas']} Schemas */

/**
 * Returns one page, newest first. `after` and `before` are exclusive sequence numbers.
 * @returns {Promise<Schemas['Page_MessageResponse_']>}
 */
export const fetchMessages = async (connectionId, { after, before, cursor }) => {
  const params = { after, before, cursor };
  return (await apiClient.get(`/connections/${connectionId}/messages`, { params })).data;
};
