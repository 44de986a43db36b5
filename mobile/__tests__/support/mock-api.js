import AxiosMockAdapter from 'axios-mock-adapter';

import { apiClient } from '../../services/api-client';

export const mockApi = new AxiosMockAdapter(apiClient);

/** Returns the API's error body for `code`; `details` holds `fields` or `retryAt`. */
export const createRefusal = (code, details) => ({
  error: code,
  message: `Server message for ${code}`,
  ...details,
});

/** Returns the parsed JSON body of each request that was sent with `method` to `url`. */
export const getRequestBodies = (method, url) =>
  mockApi.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data ?? null));

/** Delays the response of `handler` and returns the function that sends it. */
export const deferResponse = (handler) => {
  let resolveResponse;
  const response = new Promise((resolve) => {
    resolveResponse = resolve;
  });
  handler.reply(() => response);
  return (body) => resolveResponse([200, body]);
};
