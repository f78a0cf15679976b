import { File, Paths } from 'expo-file-system';

import { listRequests } from './api';

/** Empties the in-memory cache directory, as the system does when storage runs low. */
export function clearCacheDirectory() {
  Paths.cache.list().forEach((entry) => entry.delete());
}

export function listUploadedFiles() {
  return listRequests('post', '/pods/order-1/photos')
    .flatMap(({ data }) => data.getAll('photos'))
    .map(({ uri }) => new File(uri));
}
