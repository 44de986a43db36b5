import { apiClient } from './api-client';

/** @typedef {import('../types/api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_HelperMatch_']>} */
export const fetchHelperMatches = async ({ postId, cursor }) =>
  (await apiClient.get('/matches', { params: { postId, cursor } })).data;

/** @returns {Promise<Schemas['Page_PostMatch_']>} */
export const fetchPostMatches = async ({ service, maxKm, cursor }) =>
  (await apiClient.get('/posts', { params: { service, maxKm, cursor } })).data;
