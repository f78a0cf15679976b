import { apiClient } from './apiClient';

/** @returns {Promise<import('./schema').RedemptionPage>} */
export async function listRedemptions(cursor) {
  const response = await apiClient.get('/redemptions', { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').RedemptionPublic>} */
export async function getRedemption(redemptionId) {
  const response = await apiClient.get(`/redemptions/${redemptionId}`);
  return response.data;
}

/** @returns {Promise<import('./schema').RedemptionAllowance>} */
export async function getRedemptionAllowance() {
  const response = await apiClient.get('/redemptions/allowance');
  return response.data;
}

/** @returns {Promise<import('./schema').RedemptionPublic>} */
export async function createRedemption(redemption, idempotencyKey) {
  const response = await apiClient.post('/redemptions', redemption, {
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  return response.data;
}
