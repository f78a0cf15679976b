import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { showSuccessToast } from '../components';
import { queryClient } from '../config/queryClient';
import { useCurrentUser } from '../contexts/AccountContext';
import { useAdapters } from '../contexts/AdaptersContext';
import { DraftQueueContext } from '../contexts/DraftQueueContext';
import { DraftQueue } from '../drafts/DraftQueue';
import { storeChangedOrder } from '../hooks/orderCache';

function handleSentDraft(order, draft) {
  storeChangedOrder(queryClient, order);
  showSuccessToast(t(`drafts.sent.${draft.kind}`, { orderNumber: order.orderNumber }));
}

export function DraftQueueProvider({ children }) {
  const user = useCurrentUser();
  const { photoFiles } = useAdapters();
  const [draftQueue] = useState(
    () => new DraftQueue({ userId: user.id, photoFiles, onSent: handleSentDraft }),
  );

  useEffect(() => draftQueue.startSending(), [draftQueue]);

  return <DraftQueueContext value={draftQueue}>{children}</DraftQueueContext>;
}
