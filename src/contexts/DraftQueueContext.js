import { createContext, use } from 'react';

/** Holds the signed-in user's `DraftQueue`. */
export const DraftQueueContext = createContext(null);

/** @returns {import('../drafts/DraftQueue').DraftQueue} */
export function useDraftQueue() {
  return use(DraftQueueContext);
}
