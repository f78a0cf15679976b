import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '../contexts/AccountContext';
import { listNotifications, markNotificationsRead } from '../services/userNotificationService';
import { invalidateResources, queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

/** Lists notifications, and marks them read on unmount, so unread ones stand out until then. */
export function useNotificationList() {
  const { language } = useCurrentUser();
  const queryClient = useQueryClient();
  const query = usePagedQuery({
    queryKey: queryKeys.notifications(language),
    fetchPage: listNotifications,
  });
  const { mutate: markAllRead } = useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () => invalidateResources(queryClient, ['notifications']),
  });

  const hasUnreadItems = query.data?.some((notification) => !notification.isRead);
  useEffect(() => {
    if (hasUnreadItems) return () => markAllRead();
  }, [hasUnreadItems, markAllRead]);

  return query;
}
