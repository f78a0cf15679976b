import { apiClient } from './apiClient';

// Sign-out proceeds without the server's answer, so the wait for it is short.
const REVOKE_TIMEOUT_MS = 4000;

/**
 * Succeeds also when a code was sent moments ago, because that code is still valid.
 * @returns {Promise<import('./schema').CodeRequestResult>}
 */
export async function requestSignInCode({ phone, language }) {
  try {
    const response = await apiClient.post('/auth/code', { phone, language });
    return response.data;
  } catch (error) {
    if (error.code === 'code_resend_too_soon') {
      return { resendAfterSeconds: error.retryAfterSeconds };
    }
    throw error;
  }
}

/** @returns {Promise<import('./schema').SignInResult>} */
export async function verifySignInCode({ phone, code }) {
  const response = await apiClient.post('/auth/verify', { phone, code });
  return response.data;
}

export async function revokeSession() {
  await apiClient.post('/auth/logout', undefined, { timeout: REVOKE_TIMEOUT_MS });
}
