import {
  documentId,
  endAt,
  limit,
  orderBy,
  startAfter,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import {
  matchCollection,
  SETTLED_STATUSES,
  UNSETTLED_STATUSES,
  type Match,
} from '@/domain/matches/match';
import { mapSource, observeQuery } from '@/lib/firebase/liveSource';

import { defineLiveQuery, type LiveQueryContext, type LiveQueryResult } from './defineLiveQuery';
import { createCompetitionFilters } from './matchFilters';

export const MATCH_PAGE_SIZE = 30;

/** One list of a competition's matches. `draft` is for organizers; `settled` is ordered latest first. */
export interface MatchListQuery {
  eventId: string;
  competitionId: string;
  filter: 'unsettled' | 'settled' | 'mine' | 'draft';
}

type MatchCursor = [scheduledAt: number, court: number | null, matchId: string];

/**
 * A page without `through` holds the next `MATCH_PAGE_SIZE` matches. Every earlier page is a fixed
 * range instead, so that a match that is added or moved cannot fall between two live pages.
 */
export interface MatchPage extends MatchListQuery {
  after: MatchCursor | null;
  through: MatchCursor | null;
}

export function getMatchCursor({ scheduledAt, court, id }: Match): MatchCursor {
  return [scheduledAt, court, id];
}

const useSavedPage = defineLiveQuery('getFirstMatchPage', observeMatchPage);
// The SDK tests each arriving document against every open listener, so an unused page closes at once.
const useUnsavedPage = defineLiveQuery('getMatchPage', observeMatchPage, 'none', 0);

/** Only the page that a list opens on is saved for offline use. */
export function useMatchPage(page: MatchPage): LiveQueryResult<Match[]> {
  const isSaved = page.after === null && page.through === null;
  const savedPage = useSavedPage(isSaved ? page : null);
  const unsavedPage = useUnsavedPage(isSaved ? null : page);
  return isSaved ? savedPage : unsavedPage;
}

/** The published match that is due last, or null if all are settled. */
export const useLastUnsettledMatch = defineLiveQuery(
  'getLastUnsettledMatch',
  ({ firestore }, { eventId, competitionId }: Omit<MatchListQuery, 'filter'>) =>
    mapSource(
      observeQuery(
        firestore,
        matchCollection,
        ...createCompetitionFilters({ eventId, competitionId, published: true }),
        where('status', 'in', UNSETTLED_STATUSES),
        // The court is ordered too, so that the query shares the index of the settled list.
        orderBy('scheduledAt', 'desc'),
        orderBy('court'),
        limit(1),
      ),
      ([match]) => match ?? null,
    ),
  'none',
);

function observeMatchPage({ firestore, userId }: LiveQueryContext, page: MatchPage) {
  return observeQuery(
    firestore,
    matchCollection,
    ...createCompetitionFilters({ ...page, published: page.filter !== 'draft' }),
    createFilter(page.filter, userId),
    orderBy('scheduledAt', page.filter === 'settled' ? 'desc' : 'asc'),
    orderBy('court'),
    orderBy(documentId()),
    ...(page.after ? [startAfter(...page.after)] : []),
    page.through ? endAt(...page.through) : limit(MATCH_PAGE_SIZE),
  );
}

function createFilter(filter: MatchListQuery['filter'], userId: string): QueryConstraint {
  if (filter === 'mine') return where('playerIds', 'array-contains', userId);
  return where('status', 'in', filter === 'settled' ? SETTLED_STATUSES : UNSETTLED_STATUSES);
}
