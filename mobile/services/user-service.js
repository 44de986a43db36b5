import { apiClient } from './api-client';

export const createUser = async ({ role, language }) =>
  (await apiClient.post('/users', { role, language })).data;

export const fetchMe = async () => (await apiClient.get('/me')).data;

export const updateMe = async (changes) => (await apiClient.patch('/me', changes)).data;

export const fetchBadgeCounts = async () => (await apiClient.get('/me/badge-counts')).data;
