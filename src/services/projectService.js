import { apiClient } from './apiClient';

/** @returns {Promise<import('./schema').ProjectPage>} */
export async function listProjects(cursor) {
  const response = await apiClient.get('/projects', { params: { cursor } });
  return response.data;
}

/**
 * @param {string | null} projectName Null selects the orders without a project.
 * @returns {Promise<import('./schema').ProjectDetail>}
 */
export async function getProjectTotals(projectName) {
  const response = await apiClient.get('/projects/totals', { params: { projectName } });
  return response.data;
}
