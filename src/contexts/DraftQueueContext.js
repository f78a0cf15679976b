import { createContext, use, useEffect, useState } from 'react';

import { DraftQueue } from '../drafts/DraftQueue';
import { useCurrentUser } from './AccountContext';
import { useAdapters } from './AdaptersContext';

const DraftQueueContext = createContext(null);

/** Runs the signed-in user's `DraftQueue` while mounted. `onSent` is read once, on mount. */
export function DraftQueueProvider({ onSent, children }) {
  const user = useCurrentUser();
  const { photoFiles } = useAdapters();
  const [draftQueue] = useState(() => new DraftQueue({ userId: user.id, photoFiles, onSent }));

  useEffect(() => draftQueue.startSending(), [draftQueue]);

  return <DraftQueueContext value={draftQueue}>{children}</DraftQueueContext>;
}

/** @returns {DraftQueue} */
export function useDraftQueue() {
  return use(DraftQueueContext);
}
