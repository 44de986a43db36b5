import { apiClient } from './api-client';

/** @typedef {import('../types/api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ConnectionResponse_']>} */
export const fetchConnections = async ({ view, cursor }) =>
  (await apiClient.get('/connections', { params: { view, cursor } })).data;

/** @returns {Promise<Schemas['ConnectionResponse']>} */
export const fetchConnection = async (connectionId) =>
  (await apiClient.get(`/connections/${connectionId}`)).data;

/**
 * @param {Schemas['ConnectionInput']} body
 * @returns {Promise<Schemas['ConnectionResponse']>}
 */
export const requestConnection = async (body) => (await apiClient.post('/connections', body)).data;

/**
 * @param {string} connectionId
 * @param {'accept' | 'decline' | 'withdraw' | 'end' | 'share-phone'} action
 * @returns {Promise<Schemas['ConnectionResponse']>}
 */
export const postConnectionAction = async (connectionId, action) =>
  (await apiClient.post(`/connections/${connectionId}/${action}`)).data;
