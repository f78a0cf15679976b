import { apiClient } from './apiClient';

// A 300 KB photo needs about 50 s on a 2G connection.
const UPLOAD_TIMEOUT_MS = 60_000;

/**
 * @param {(fraction: number) => void} onProgress
 * @returns {Promise<string>} The photo key.
 */
export async function uploadPodPhoto(orderId, uploadPart, onProgress) {
  const formData = new FormData();
  formData.append('photos', uploadPart);
  const response = await apiClient.post(`/pods/${orderId}/photos`, formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress(Math.min(event.progress ?? 0, 1)),
  });
  return response.data.photoKeys[0];
}

/**
 * @param {import('./schema').PodCreate} pod
 * @returns {Promise<import('./schema').OrderDetail>}
 */
export async function submitPod(orderId, pod) {
  const response = await apiClient.post(`/pods/${orderId}`, pod);
  return response.data;
}
