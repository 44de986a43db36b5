import { apiClient } from './api-client';

/** @typedef {import('../types/api').components['schemas']} Schemas */

/**
 * @param {Schemas['ReportInput']} body
 * @returns {Promise<Schemas['ReportResponse']>}
 */
export const createReport = async (body) => (await apiClient.post('/reports', body)).data;

/** @returns {Promise<Schemas['Page_ReportResponse_']>} */
export const fetchReports = async (cursor) =>
  (await apiClient.get('/reports', { params: { cursor } })).data;

/** @returns {Promise<Schemas['BlockResponse']>} */
export const blockUser = async (blockedId) => (await apiClient.post('/blocks', { blockedId })).data;

export const unblockUser = (blockedId) => apiClient.delete(`/blocks/${blockedId}`);

/** @returns {Promise<Schemas['Page_BlockResponse_']>} */
export const fetchBlocks = async (cursor) =>
  (await apiClient.get('/blocks', { params: { cursor } })).data;
