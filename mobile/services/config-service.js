import { apiClient } from './api-client';

/** @typedef {import('../types/api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PublicConfig']>} */
export const fetchConfig = async () => (await apiClient.get('/config')).data;
