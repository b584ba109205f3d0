import { where } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';

import { matchCollection, type Match } from '@/domain/matches/match';
import { mapSource, observeQuery } from '@/lib/firebase/liveSource';

import { defineLiveQuery } from './defineLiveQuery';

/** Every published match of a competition, by time and court. Too large to save for offline use. */
export const useAllPublishedMatches = defineLiveQuery(
  'getAllPublishedMatches',
  ({ firestore }, { eventId, competitionId }: Pick<Match, 'eventId' | 'competitionId'>) =>
    mapSource(
      observeQuery(
        firestore,
        matchCollection,
        where('eventId', '==', eventId),
        where('competitionId', '==', competitionId),
        where('published', '==', true),
      ),
      (matches) => sortBy(matches, ['scheduledAt', 'court']),
    ),
  'none',
);
