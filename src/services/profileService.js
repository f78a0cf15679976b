import { apiClient } from './apiClient';

/** @returns {Promise<import('./schema').UserProfile | null>} Null until Role Setup is saved. */
export async function getProfile() {
  try {
    const response = await apiClient.get('/me');
    return response.data;
  } catch (error) {
    if (error.code === 'profile_required') return null;
    throw error;
  }
}

/** @returns {Promise<import('./schema').UserProfile>} */
export async function createProfile(profile) {
  const response = await apiClient.post('/me', profile);
  return response.data;
}

/** @returns {Promise<import('./schema').UserProfile>} */
export async function updateProfile(changes) {
  const response = await apiClient.patch('/me', changes);
  return response.data;
}

export async function deleteProfile() {
  await apiClient.delete('/me');
}
