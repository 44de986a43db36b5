import { apiClient } from './api-client';

export const fetchConfig = async () => (await apiClient.get('/config')).data;
