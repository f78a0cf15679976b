import { apiClient } from './apiClient';

/**
 * @returns {Promise<
 *   | import('./schema').MistriDashboard
 *   | import('./schema').ArchitectDashboard
 *   | import('./schema').DealerDashboard
 * >}
 */
export async function getDashboard() {
  const response = await apiClient.get('/dashboard');
  return response.data;
}
