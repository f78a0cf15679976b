import { apiClient } from './apiClient';

/** @returns {Promise<import('./schema').ProductPublic[]>} */
export async function listProducts() {
  const response = await apiClient.get('/products');
  return response.data;
}

/** @returns {Promise<import('./schema').ProgramRules>} */
export async function getProgramRules() {
  const response = await apiClient.get('/program-rules');
  return response.data;
}

/** @returns {Promise<import('./schema').DealerPage>} */
export async function listDealers(pinCode, cursor) {
  const response = await apiClient.get('/dealers', { params: { pinCode, cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').PinCodeArea>} */
export async function getPinCodeArea(pinCode) {
  const response = await apiClient.get('/pin-code-area', { params: { pinCode } });
  return response.data;
}
