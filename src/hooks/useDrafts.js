import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useDraftQueue } from '../contexts/DraftQueueContext';

/** @returns {import('../drafts/DraftQueue').DraftEntry[]} */
export function useDraftEntries() {
  const draftQueue = useDraftQueue();
  return useSyncExternalStore(draftQueue.subscribe, draftQueue.getEntries);
}

/** An order has at most one POD draft, whose ID is the order's. */
export function usePodDraftEntry(orderId) {
  return useDraftEntries().find(({ draft }) => draft.id === orderId);
}

/** The mutation takes `{photos, note}`. Every POD is sent as a draft, so no fault can lose it. */
export function useSavePodDraft(order) {
  const { photoFiles } = useAdapters();
  const draftQueue = useDraftQueue();

  async function savePodDraft({ photos, note }) {
    const savedPhotos = await Promise.all(
      photos.map(async ({ uri, takenAt, fix }) => ({
        fileName: await photoFiles.savePhoto(uri),
        takenAt,
        fix,
      })),
    );
    await draftQueue.addDraft({ id: order.id, kind: 'pod', order, photos: savedPhotos, note });
  }

  return useMutation({ mutationFn: savePodDraft });
}
