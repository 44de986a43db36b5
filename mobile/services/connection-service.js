import { apiClient } from './api-client';

/** @typedef {import('../types/api').components['schemas']['ConnectionResponse']} Connection */

/** @returns {Promise<{items: Connection[], nextCursor: string | null}>} */
export const fetchConnections = async ({ view, cursor }) =>
  (await apiClient.get('/connections', { params: { view, cursor } })).data;

/** @returns {Promise<Connection>} */
export const fetchConnection = async (connectionId) =>
  (await apiClient.get(`/connections/${connectionId}`)).data;

/** @returns {Promise<Connection>} */
export const requestConnection = async ({ recipientId, jobPostId }) =>
  (await apiClient.post('/connections', { recipientId, jobPostId })).data;

/**
 * @param {string} connectionId
 * @param {'accept' | 'decline' | 'withdraw' | 'end' | 'share-phone'} action
 * @returns {Promise<Connection>}
 */
export const postConnectionAction = async (connectionId, action) =>
  (await apiClient.post(`/connections/${connectionId}/${action}`)).data;
