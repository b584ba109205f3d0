import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useSelector } from 'react-redux';

import { HOUR_MS } from '@/domain/core/durations';
import {
  matchCollection,
  STARTED_STATUSES,
  type Match,
  type MatchStatus,
} from '@/domain/matches/match';
import { getLastLogNumber } from '@/domain/results/matchTransitions';
import { concatSources, mapSource, observeDocument, observeQuery } from '@/lib/firebase/liveSource';

import { defineLiveQuery, type LiveQueryContext, type LiveQueryResult } from './defineLiveQuery';
import type { SavedQuery } from './savedQueriesSlice';

const MY_STARTED_MATCH_LIMIT = 10;
const EVENT_MATCH_LIMIT = 100;

/** Covers a three-hour league night. Each is a read when Home opens. */
const MY_UPCOMING_MATCH_LIMIT = 6;

/** How long after its start time an unplayed match still counts as upcoming. */
const LATE_START_MS = 12 * HOUR_MS;

/** The user's started matches and next scheduled ones, across events, earliest first. */
export const useMyMatches = defineLiveQuery(
  'getMyMatches',
  (context) => {
    const isMine = where('playerIds', 'array-contains', context.userId);
    const started = observeOpenMatches(context, STARTED_STATUSES, [
      isMine,
      orderBy('scheduledAt', 'desc'),
      limit(MY_STARTED_MATCH_LIMIT),
    ]);
    const upcoming = observeOpenMatches(
      context,
      ['scheduled'],
      [
        isMine,
        where('scheduledAt', '>=', Date.now() - LATE_START_MS),
        orderBy('scheduledAt'),
        limit(MY_UPCOMING_MATCH_LIMIT),
      ],
    );
    // A match that changes status is briefly in both lists.
    return mapSource(concatSources(started, upcoming), (matches) =>
      sortByTimeAndCourt(uniqBy(matches, 'id')),
    );
  },
  'essential',
);

/** The matches being scored now in an event, or in one of its competitions. */
export const useLiveMatches = defineLiveQuery(
  'getLiveMatches',
  (context, { eventId, competitionId }: { eventId: string; competitionId?: string }) =>
    observeEventMatches(
      context,
      eventId,
      'live',
      competitionId ? [where('competitionId', '==', competitionId)] : [],
    ),
  'none',
);

export const useLiveMatchesOfEvents = defineLiveQuery(
  'getLiveMatchesOfEvents',
  (context, eventIds: string[]) =>
    concatSources(...eventIds.map((eventId) => observeEventMatches(context, eventId, 'live'))),
  'none',
);

export const useDisputedMatches = defineLiveQuery(
  'getDisputedMatches',
  (context, eventId: string) => observeEventMatches(context, eventId, 'disputed'),
);

export const useSubmittedMatches = defineLiveQuery(
  'getSubmittedMatches',
  (context, eventId: string) => observeEventMatches(context, eventId, 'submitted'),
);

const useMatchDocument = defineLiveQuery('getMatch', ({ firestore }, matchId: string) =>
  observeDocument(firestore, matchCollection.getKey(matchId)),
);

/** Until the server answers, `data` is the newest copy of the match in any saved query. */
export function useMatch(matchId: string | null): LiveQueryResult<Match | null> {
  const result = useMatchDocument(matchId);
  const savedMatch = useSelector(({ savedQueries }: { savedQueries: SavedQuery[] }) =>
    result.isSynced || matchId === null ? undefined : findSavedMatch(savedQueries, matchId),
  );
  return savedMatch ? { ...result, data: savedMatch } : result;
}

function findSavedMatch(savedQueries: SavedQuery[], matchId: string): Match | undefined {
  const copies = savedQueries
    .flatMap(({ value }) => value)
    .filter((value) => isMatch(value))
    .filter(({ id }) => id === matchId);
  return maxBy(copies, getLastLogNumber);
}

function isMatch(value: unknown): value is Match {
  return typeof value === 'object' && value !== null && 'resultLog' in value;
}

function observeOpenMatches(
  { firestore }: LiveQueryContext,
  statuses: MatchStatus[],
  constraints: QueryConstraint[],
) {
  return observeQuery(
    firestore,
    matchCollection,
    where('published', '==', true),
    where('isCancelled', '==', false),
    where('status', 'in', statuses),
    ...constraints,
  );
}

function observeEventMatches(
  context: LiveQueryContext,
  eventId: string,
  status: MatchStatus,
  constraints: QueryConstraint[] = [],
) {
  const eventConstraints = [where('eventId', '==', eventId), limit(EVENT_MATCH_LIMIT)];
  const matches = observeOpenMatches(context, [status], [...constraints, ...eventConstraints]);
  return mapSource(matches, sortByTimeAndCourt);
}

function sortByTimeAndCourt(matches: Match[]): Match[] {
  return sortBy(matches, ['scheduledAt', 'court']);
}
