import { apiClient } from './api-client';

/** @typedef {import('../types/api').components['schemas']} Schemas */

/**
 * @param {Schemas['RegistrationRequest']} body
 * @returns {Promise<Schemas['SessionResponse']>}
 */
export const createUser = async (body) => (await apiClient.post('/users', body)).data;

/** @returns {Promise<Schemas['OwnUser']>} */
export const fetchMe = async () => (await apiClient.get('/me')).data;

/**
 * @param {Schemas['UserUpdate']} body
 * @returns {Promise<Schemas['OwnUser']>}
 */
export const updateMe = async (body) => (await apiClient.patch('/me', body)).data;

/** @returns {Promise<Schemas['BadgeCounts']>} */
export const fetchBadgeCounts = async () => (await apiClient.get('/me/badge-counts')).data;

export const deleteMe = () => apiClient.delete('/me');
