import { AxiosError } from 'axios';

/**
 * The failure of an API request. `status` is undefined when no response arrived, and `fields`
 * maps a field name to an error code.
 */
export class ApiError extends Error {
  constructor({ code, message, status, fields, retryAt }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAt = retryAt;
  }
}

export const isRefusal = (error) => error.status >= 400 && error.status < 500;

export const createApiError = ({ code, message, response }) => {
  if (!response) {
    const isTimeout = code === AxiosError.ECONNABORTED;
    return new ApiError({ code: isTimeout ? 'timeout' : 'network_error', message });
  }

  const { data, status } = response;
  // A reverse proxy or a captive portal answers without the API's error body.
  if (!data?.error) return new ApiError({ code: 'service_unavailable', message, status });

  const { error, fields, retryAt } = data;
  return new ApiError({ code: error, message: data.message, status, fields, retryAt });
};
