import { useState } from 'react';

import type { UserNotification } from '@/domain/notifications/notification';
import {
  NOTIFICATION_PAGE_SIZE,
  useFirstNotificationPage,
  useLatestNotifications,
} from '@/slices/notificationsApi';

/** One live list whose limit doubles, so the total reads stay under twice its final limit. */
export function useNotificationList() {
  const [maxCount, setMaxCount] = useState(NOTIFICATION_PAGE_SIZE);
  const [previousNotifications, setPreviousNotifications] = useState<UserNotification[]>([]);
  const isFirstPage = maxCount === NOTIFICATION_PAGE_SIZE;
  const firstPageQuery = useFirstNotificationPage(isFirstPage ? undefined : null);
  const extendedQuery = useLatestNotifications(isFirstPage ? null : maxCount);
  const query = isFirstPage ? firstPageQuery : extendedQuery;

  function loadMore() {
    if (query.data?.length !== maxCount) return;
    setPreviousNotifications(query.data);
    setMaxCount(2 * maxCount);
  }

  return { query, notifications: query.data ?? previousNotifications, loadMore };
}
