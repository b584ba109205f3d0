import { getSequenceCollection, type Sequence } from '@/domain/scoring/sequence';
import { observeQuery } from '@/lib/firebase/liveSource';

import { defineLiveQuery, getQueryCacheKey } from './defineLiveQuery';
import { selectSavedValue, type SavedQuery } from './savedQueriesSlice';

const SEQUENCES_ENDPOINT = 'getSequences';

export const useSequences = defineLiveQuery(SEQUENCES_ENDPOINT, ({ firestore }, matchId: string) =>
  observeQuery(firestore, getSequenceCollection(matchId)),
);

/** Returns the last result of `useSequences`, whether or not a screen still listens. */
export function selectLastSeenSequences(
  state: { savedQueries: SavedQuery[] },
  userId: string,
  matchId: string,
): Sequence[] {
  const cacheKey = getQueryCacheKey(SEQUENCES_ENDPOINT, userId, matchId);
  return (selectSavedValue(state, cacheKey) as Sequence[] | undefined) ?? [];
}
