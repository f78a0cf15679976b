/** A signed URL changes with each response, so photos are cached by their keys. */
export function listPhotoSources(pod) {
  return pod.photoUrls.map((uri, index) => ({ uri, cacheKey: pod.photoKeys[index] }));
}
