import { where } from 'firebase/firestore';

import type { Competition } from '@/domain/events/competition';
import { findAwaitedTurn } from '@/domain/ladder/challengeTurn';
import { createEmptyLadder, ladderCollection } from '@/domain/ladder/ladder';
import { mapSource, observeDocument, observeQuery } from '@/lib/firebase/liveSource';

import { defineLiveQuery } from './defineLiveQuery';

/** A season without a stored ladder has an empty one. */
export const useLadder = defineLiveQuery(
  'getLadder',
  ({ firestore }, season: Pick<Competition, 'id' | 'eventId'>) =>
    mapSource(
      observeDocument(firestore, ladderCollection.getKey(season.id)),
      (ladder) => ladder ?? createEmptyLadder(season),
    ),
);

/** The challenges, in any event, that wait for the user to answer or to arrange a time. */
export const useAwaitedChallenges = defineLiveQuery(
  'getAwaitedChallenges',
  ({ firestore, userId }) =>
    mapSource(
      observeQuery(
        firestore,
        ladderCollection,
        where('awaitedPlayerIds', 'array-contains', userId),
      ),
      (ladders) => ladders.flatMap((ladder) => findAwaitedTurn(ladder, userId) ?? []),
    ),
  'essential',
);
