import { limit, orderBy, where } from 'firebase/firestore';

import { announcementCollection } from '@/domain/events/announcement';
import { observeQuery } from '@/lib/firebase/liveSource';

import { defineLiveQuery } from './defineLiveQuery';

const ANNOUNCEMENT_LIMIT = 50;

/** An event's most recent announcements, newest first. */
export const useAnnouncements = defineLiveQuery(
  'getAnnouncements',
  ({ firestore }, eventId: string) =>
    observeQuery(
      firestore,
      announcementCollection,
      where('eventId', '==', eventId),
      orderBy('createdAt', 'desc'),
      limit(ANNOUNCEMENT_LIMIT),
    ),
);
