import { where } from 'firebase/firestore';

import { guestInviteCollection } from '@/domain/guests/guestInvite';
import { observeQuery } from '@/lib/firebase/liveSource';

import { defineLiveQuery } from './defineLiveQuery';

/** The guests' spots that are offered to the viewer, in any event. */
export const useMyGuestInvites = defineLiveQuery(
  'getMyGuestInvites',
  ({ firestore, userId }) =>
    observeQuery(firestore, guestInviteCollection, where('inviteeId', '==', userId)),
  'essential',
);

/** The open invites that an event's organizers can read. */
export const useUsernameInvites = defineLiveQuery(
  'getUsernameInvites',
  ({ firestore }, eventId: string) =>
    observeQuery(
      firestore,
      guestInviteCollection,
      where('eventId', '==', eventId),
      where('addressedBy', '==', 'username'),
    ),
);
