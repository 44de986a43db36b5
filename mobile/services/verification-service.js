import { apiClient } from './api-client';

/** @typedef {import('../types/api').components['schemas']} Schemas */

// 400 KB take over a minute on a 2G link, and the issuer can take 15 s more.
const UPLOAD_TIMEOUT_MS = 180_000;
const ISSUER_TIMEOUT_MS = 40_000;

/** @returns {Promise<Schemas['VerificationStatus']>} */
export const fetchVerificationStatus = async () =>
  (await apiClient.get('/verification/status')).data;

/**
 * The images are upload parts. `onProgress` receives the sent fraction, from 0 to 1.
 * @param {Omit<Schemas['VerificationSubmission'], 'blink'>} submission
 * @returns {Promise<Schemas['VerificationStatus']>}
 */
export const submitVerification = async (
  { idNumber, dob, idPhoto, selfie, livenessFrames },
  { onProgress, signal },
) => {
  const formData = new FormData();
  formData.append('idNumber', idNumber);
  formData.append('dob', dob);
  formData.append('blink', 'true');
  formData.append('idPhoto', idPhoto);
  formData.append('selfie', selfie);
  livenessFrames.forEach((frame) => formData.append('livenessFrames', frame));

  const response = await apiClient.post('/verification', formData, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    signal,
  });
  return response.data;
};

/**
 * @param {Schemas['IssuerCodeRequest']} body
 * @returns {Promise<Schemas['VerificationStatus']>}
 */
export const requestIssuerCode = async (body) =>
  (await apiClient.post('/verification/request-issuer-code', body, { timeout: ISSUER_TIMEOUT_MS }))
    .data;

/**
 * @param {Schemas['IssuerCodeConfirmation']} body
 * @returns {Promise<Schemas['VerificationStatus']>}
 */
export const confirmIssuerCode = async (body) =>
  (await apiClient.post('/verification/confirm-issuer-code', body, { timeout: ISSUER_TIMEOUT_MS }))
    .data;
