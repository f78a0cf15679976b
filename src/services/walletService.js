import { apiClient } from './apiClient';

/** @returns {Promise<import('./schema').TransactionPage>} */
export async function listTransactions(cursor) {
  const response = await apiClient.get('/wallet/transactions', { params: { cursor } });
  return response.data;
}
