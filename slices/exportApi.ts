import sortBy from 'lodash/sortBy';

import { matchCollection, type Match } from '@/domain/matches/match';
import { mapSource, observeQuery } from '@/lib/firebase/liveSource';

import { defineLiveQuery } from './defineLiveQuery';
import { createCompetitionFilters } from './matchFilters';

/** Every published match of a competition, by time and court. Too large to save for offline use. */
export const useAllPublishedMatches = defineLiveQuery(
  'getAllPublishedMatches',
  ({ firestore }, { eventId, competitionId }: Pick<Match, 'eventId' | 'competitionId'>) =>
    mapSource(
      observeQuery(
        firestore,
        matchCollection,
        ...createCompetitionFilters({ eventId, competitionId, published: true }),
      ),
      (matches) => sortBy(matches, ['scheduledAt', 'court']),
    ),
  'none',
);
