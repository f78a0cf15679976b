import { apiClient } from './apiClient';

/** @returns {Promise<import('./schema').NotificationPage>} */
export async function listNotifications(cursor) {
  const response = await apiClient.get('/notifications', { params: { cursor } });
  return response.data;
}

export async function markNotificationsRead() {
  await apiClient.post('/notifications/read');
}

export async function registerDevice(pushToken, platform) {
  await apiClient.post('/devices', { pushToken, platform });
}
