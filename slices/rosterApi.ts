import { where } from 'firebase/firestore';

import { registrationCollection } from '@/domain/roster/registration';
import { rosterCollection } from '@/domain/roster/roster';
import { observeDocument, observeQuery } from '@/lib/firebase/liveSource';

import { defineLiveQuery } from './defineLiveQuery';

export const useRoster = defineLiveQuery('getRoster', ({ firestore }, competitionId: string) =>
  observeDocument(firestore, rosterCollection.getKey(competitionId)),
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
