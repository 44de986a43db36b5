import { apiClient } from './api-client';

/** @typedef {import('../types/api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_PublicReview_']>} */
export const fetchUserReviews = async (userId, cursor) =>
  (await apiClient.get(`/users/${userId}/reviews`, { params: { cursor } })).data;

/** @returns {Promise<Schemas['ReviewStatus']>} */
export const fetchReviewStatus = async (connectionId) =>
  (await apiClient.get(`/connections/${connectionId}/review`)).data;

/**
 * @param {Schemas['ReviewInput']} body
 * @returns {Promise<Schemas['OwnReview']>}
 */
export const createReview = async (body) => (await apiClient.post('/reviews', body)).data;

/**
 * @param {string} reviewId
 * @param {Schemas['ReviewUpdate']} body
 * @returns {Promise<Schemas['OwnReview']>}
 */
export const updateReview = async (reviewId, body) =>
  (await apiClient.put(`/reviews/${reviewId}`, body)).data;
