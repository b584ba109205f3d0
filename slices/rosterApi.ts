import { where } from 'firebase/firestore';

import { registrationCollection } from '@/domain/roster/registration';
import { rosterCollection } from '@/domain/roster/roster';
import { teamCollection } from '@/domain/roster/team';
import {
  mapSource,
  observeDocument,
  observeDocuments,
  observeQuery,
} from '@/lib/firebase/liveSource';

import { defineLiveQuery } from './defineLiveQuery';

export const useRoster = defineLiveQuery('getRoster', ({ firestore }, competitionId: string) =>
  observeDocument(firestore, rosterCollection.getKey(competitionId)),
);

export const useRosters = defineLiveQuery('getRosters', ({ firestore }, competitionIds: string[]) =>
  observeDocuments(firestore, rosterCollection, competitionIds),
);

/** Unlike a roster, it finds a withdrawn team. */
export const useTeam = defineLiveQuery('getTeam', ({ firestore }, teamId: string) =>
  observeDocument(firestore, teamCollection.getKey(teamId)),
);

export const useRegistration = defineLiveQuery(
  'getRegistration',
  ({ firestore }, registrationId: string) =>
    observeDocument(firestore, registrationCollection.getKey(registrationId)),
);

export const useMyRegistrations = defineLiveQuery(
  'getMyRegistrations',
  ({ firestore, userId }) =>
    observeQuery(
      firestore,
      registrationCollection,
      where('userId', '==', userId),
      where('isActive', '==', true),
    ),
  'essential',
);

/** The teams that have invited the viewer, in any event. */
export const useMyTeamInvites = defineLiveQuery(
  'getMyTeamInvites',
  ({ firestore, userId }) =>
    mapSource(
      observeQuery(firestore, teamCollection, where('inviteeIds', 'array-contains', userId)),
      (teams) => teams.filter(({ applicantIds }) => !applicantIds.includes(userId)),
    ),
  'essential',
);
