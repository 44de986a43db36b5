import { apiClient } from './api-client';

/** @typedef {import('../types/api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_OwnPost_']>} */
export const fetchOwnPosts = async (cursor) =>
  (await apiClient.get('/me/posts', { params: { cursor } })).data;

/** @returns {Promise<Schemas['OwnPost'] | Schemas['PublicPost']>} */
export const fetchPost = async (postId) => (await apiClient.get(`/posts/${postId}`)).data;

/**
 * @param {Schemas['PostInput']} post
 * @returns {Promise<Schemas['OwnPost']>}
 */
export const createPost = async (post) => (await apiClient.post('/posts', post)).data;

/**
 * @param {Schemas['PostInput']} post
 * @returns {Promise<Schemas['OwnPost']>}
 */
export const updatePost = async (postId, post) =>
  (await apiClient.put(`/posts/${postId}`, post)).data;

/** @param {'pause' | 'reopen' | 'close'} action */
export const changePostState = (postId, action) => apiClient.post(`/posts/${postId}/${action}`);

export const deletePost = (postId) => apiClient.delete(`/posts/${postId}`);
