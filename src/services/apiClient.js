import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** A failed request. It holds no request data, so it is safe to persist or log. */
export class ApiError extends Error {
  /**
   * @param {import('./schema').ErrorResponse} body
   * @param {number} [status] Undefined when no response arrived.
   */
  constructor({ code, message, fields, retryAfterSeconds, attemptsLeft }, status) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields ?? [];
    this.retryAfterSeconds = retryAfterSeconds;
    this.attemptsLeft = attemptsLeft;
  }

  /** True when the same request may succeed later. */
  get isTransient() {
    return this.status === undefined || this.status >= 500 || this.code === 'service_unavailable';
  }
}

function convertToApiError({ response, code, message }) {
  if (!response) {
    return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'network_error', message });
  }
  if (response.data?.code) return new ApiError(response.data, response.status);
  // The body size limit and proxies answer without the API's error format.
  const errorCode = response.status === 413 ? 'body_too_large' : 'service_unavailable';
  return new ApiError({ code: errorCode, message }, response.status);
}

export const apiClient = create({
  // React Native's fetch rejects the {uri} parts of a photo upload.
  adapter: 'xhr',
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

let credentials = null;

/** @param {{token: string, onUnauthorized: () => void} | null} nextCredentials */
export function setCredentials(nextCredentials) {
  credentials = nextCredentials;
}

function getAuthorizationHeader() {
  return credentials && `Bearer ${credentials.token}`;
}

apiClient.interceptors.request.use((config) => {
  config.headers.Authorization = getAuthorizationHeader();
  return config;
});

apiClient.interceptors.response.use(undefined, (error) => {
  // A late 401 for an earlier session's token must not end the current session.
  const usedCurrentToken = error.config?.headers.Authorization === getAuthorizationHeader();
  if (error.response?.status === 401 && usedCurrentToken) credentials?.onUnauthorized();
  throw convertToApiError(error);
});
