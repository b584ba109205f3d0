import { limit, orderBy, where } from 'firebase/firestore';

import { notificationCollection } from '@/domain/notifications/notification';
import { mapSource, observeQuery } from '@/lib/firebase/liveSource';

import { defineLiveQuery, type LiveQueryContext } from './defineLiveQuery';

export const NOTIFICATION_PAGE_SIZE = 20;

/** Each counted notification is a read when Home opens, so the badge stops at "3+". */
export const MAX_BADGE_COUNT = 3;

/** At most `MAX_BADGE_COUNT + 1`. */
export const useUnreadCount = defineLiveQuery(
  'getUnreadCount',
  ({ firestore, userId }) => {
    const unreadNotifications = observeQuery(
      firestore,
      notificationCollection,
      where('userId', '==', userId),
      where('readAt', '==', null),
      limit(MAX_BADGE_COUNT + 1),
    );
    return mapSource(unreadNotifications, ({ length }) => length);
  },
  'essential',
);

export const useFirstNotificationPage = defineLiveQuery('getFirstNotificationPage', (context) =>
  observeLatestNotifications(context, NOTIFICATION_PAGE_SIZE),
);

export const useLatestNotifications = defineLiveQuery(
  'getLatestNotifications',
  observeLatestNotifications,
  'none',
);

function observeLatestNotifications({ firestore, userId }: LiveQueryContext, maxCount: number) {
  return observeQuery(
    firestore,
    notificationCollection,
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
}
