import { submitPod, uploadPodPhoto } from '../services/deliveryService';
import { createOrder } from '../services/orderService';

/** The position and time of a POD are those of its latest photo. */
function buildPodBody(photos, note) {
  const { fix, takenAt } = photos.at(-1);
  return {
    photoKeys: photos.map((photo) => photo.key),
    capturedPin: fix?.pin ?? null,
    accuracyM: fix?.accuracyM ?? null,
    isMockLocation: fix?.isMockLocation ?? false,
    note: note || null,
    capturedAt: new Date(takenAt).toISOString(),
  };
}

async function sendPodDraft(draft, { photoFiles, runRequest, onPhotosChange, onProgress }) {
  const photos = [...draft.photos];
  for (const [index, photo] of draft.photos.entries()) {
    if (photo.key) continue;
    const uploadPart = await photoFiles.createUploadPart(photo.fileName);
    const reportProgress = (fraction) => onProgress((index + fraction) / photos.length);
    const key = await runRequest(() => uploadPodPhoto(draft.order.id, uploadPart, reportProgress));
    photos[index] = { ...photo, key };
    await onPhotosChange([...photos]);
  }
  onProgress(1);
  return runRequest(() => submitPod(draft.order.id, buildPodBody(photos, draft.note)));
}

/**
 * @param {import('./draftStorage').Draft} draft
 * @param {object} options `runRequest` wraps each HTTP request with the retry policy.
 * @returns {Promise<import('../services/schema').OrderDetail>}
 */
export function sendDraft(draft, options) {
  if (draft.kind === 'pod') return sendPodDraft(draft, options);
  return options.runRequest(() => createOrder(draft.request, draft.id));
}
