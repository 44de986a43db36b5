import { apiClient } from './api-client';

/** @typedef {import('../types/api').components['schemas']} Schemas */

/** @param {Schemas['DeviceTokenInput']} body */
export const saveDeviceToken = (body) => apiClient.put('/me/device-token', body);
