import { limit, where, type QueryConstraint } from 'firebase/firestore';

import { userCollection } from '@/domain/account/user';
import { leagueCollection, tournamentCollection, type SportEvent } from '@/domain/events/event';
import { ACTIVE_PHASES } from '@/domain/events/summarizeEvent';
import { matchCollection } from '@/domain/matches/match';
import { standingsCollection } from '@/domain/standings/standings';
import {
  concatSources,
  mapSource,
  observeDocuments,
  observeQuery,
} from '@/lib/firebase/liveSource';

import { defineLiveQuery, type LiveQueryContext } from './defineLiveQuery';
import { createCompetitionFilters, type CompetitionMatchFilter } from './matchFilters';

/** The events that the user owns or co-organizes, in no particular order. */
export const useOrganizedEvents = defineLiveQuery(
  'getOrganizedEvents',
  (context) => observeOrganizedEvents(context),
  'essential',
);

/** Excludes past events on the server, so that Home's reads do not grow with them. */
export const useActiveOrganizedEvents = defineLiveQuery(
  'getActiveOrganizedEvents',
  (context) => observeOrganizedEvents(context, where('summary.phase', 'in', ACTIVE_PHASES)),
  'essential',
);

export const useUsers = defineLiveQuery('getUsers', ({ firestore }, userIds: string[]) =>
  observeDocuments(firestore, userCollection, userIds),
);

/** The played and total match counts of each competition that has standings. */
export const useMatchCounts = defineLiveQuery(
  'getMatchCounts',
  ({ firestore }, competitionIds: string[]) =>
    mapSource(observeDocuments(firestore, standingsCollection, competitionIds), (standingsList) =>
      standingsList.map(({ id, playedCount, totalCount }) => ({ id, playedCount, totalCount })),
    ),
);

export const useHasMatches = defineLiveQuery(
  'hasMatches',
  ({ firestore }, filter: CompetitionMatchFilter) => {
    const matches = observeQuery(
      firestore,
      matchCollection,
      ...createCompetitionFilters(filter),
      limit(1),
    );
    return mapSource(matches, ({ length }) => length > 0);
  },
);

function observeOrganizedEvents(
  { firestore, userId }: LiveQueryContext,
  ...filters: QueryConstraint[]
) {
  const constraints = [where('organizerIds', 'array-contains', userId), ...filters];
  return concatSources(
    observeQuery<SportEvent>(firestore, leagueCollection, ...constraints),
    observeQuery<SportEvent>(firestore, tournamentCollection, ...constraints),
  );
}
