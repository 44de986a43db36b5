import { apiClient } from './api-client';

/** @typedef {import('../types/api').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 60_000;

/** @returns {Promise<Schemas['PublicHelperProfile'] | Schemas['PublicFamilyProfile']>} */
export const fetchUserProfile = async (userId, postId) =>
  (await apiClient.get(`/users/${userId}`, { params: { postId } })).data;

/**
 * @param {Schemas['HelperProfileInput'] | Schemas['FamilyProfileInput']} body
 * @returns {Promise<Schemas['OwnUser']>}
 */
export const saveProfile = async (body) => (await apiClient.put('/me/profile', body)).data;

/** @returns {Promise<Schemas['OwnUser']>} */
export const uploadPhoto = async (uploadPart) => {
  const formData = new FormData();
  formData.append('photo', uploadPart);
  const response = await apiClient.put('/me/photo', formData, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return response.data;
};

/** @returns {Promise<Schemas['OwnUser']>} */
export const deletePhoto = async () => (await apiClient.delete('/me/photo')).data;
