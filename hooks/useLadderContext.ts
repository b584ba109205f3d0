import type { LadderContext } from '@/domain/ladder/ladder';
import type { LiveQueryResult } from '@/slices/defineLiveQuery';
import { useLadder } from '@/slices/ladderApi';
import { useRoster } from '@/slices/rosterApi';

import { combineQueries } from './combineQueries';
import { useNow } from './useNow';

/** Follows a season's ladder and roster. */
export function useLadderContext({
  event,
  competition,
}: Pick<LadderContext, 'event' | 'competition'>): LiveQueryResult<LadderContext | null> {
  const now = useNow();
  const query = combineQueries({
    ladder: useLadder({ id: competition.id, eventId: event.id }),
    roster: useRoster(competition.id),
  });
  return { ...query, data: query.data && { ...query.data, event, competition, now } };
}
