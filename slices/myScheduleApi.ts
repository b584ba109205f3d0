import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';

import { matchCollection, UNSETTLED_STATUSES } from '@/domain/matches/match';
import { observeQuery } from '@/lib/firebase/liveSource';

import { defineLiveQuery, type LiveQueryContext } from './defineLiveQuery';

/** About two double round robins of the largest size. */
const SCHEDULE_MATCH_LIMIT = 250;
const RECENT_RESULT_LIMIT = 15;

/** All of the user's unsettled matches, overdue ones included, earliest first. */
export const useMySchedule = defineLiveQuery(
  'getMySchedule',
  (context) =>
    observeMyMatches(context, [
      where('isCancelled', '==', false),
      where('status', 'in', UNSETTLED_STATUSES),
      orderBy('scheduledAt'),
      limit(SCHEDULE_MATCH_LIMIT),
    ]),
  'essential',
);

export const useMyRecentResults = defineLiveQuery('getMyRecentResults', (context) =>
  observeMyMatches(context, [
    where('settledAt', '>', 0),
    orderBy('settledAt', 'desc'),
    limit(RECENT_RESULT_LIMIT),
  ]),
);

function observeMyMatches({ firestore, userId }: LiveQueryContext, constraints: QueryConstraint[]) {
  return observeQuery(
    firestore,
    matchCollection,
    where('playerIds', 'array-contains', userId),
    where('published', '==', true),
    ...constraints,
  );
}
