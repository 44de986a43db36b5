import { create } from 'axios';

import { apiUrl } from './preview-options';

const devClient = create({ baseURL: `${apiUrl}/dev` });

export const fetchDemoLogins = async () => (await devClient.get('/demo-logins')).data;

export const fetchSignInCode = async (phone) =>
  (await devClient.get('/sign-in-code', { params: { phone } })).data.code;

export const signInWithoutCode = async (phone) =>
  (await devClient.post('/sign-in', { phone })).data;
