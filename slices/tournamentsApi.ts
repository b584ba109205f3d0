import { limit, orderBy, where } from 'firebase/firestore';

import { matchCollection, UNSETTLED_STATUSES } from '@/domain/matches/match';
import { bracketCollection } from '@/domain/tournaments/bracket';
import { checkInListCollection } from '@/domain/tournaments/checkIn';
import { mapSource, observeDocument, observeQuery } from '@/lib/firebase/liveSource';

import { defineLiveQuery } from './defineLiveQuery';
import { createCompetitionFilters } from './matchFilters';

/** Covers several time slots on the largest number of courts. */
const COURT_BOARD_MATCH_LIMIT = 300;

/** `data` is null until the division advances to elimination. */
export const useBracket = defineLiveQuery('getBracket', ({ firestore }, divisionId: string) =>
  observeDocument(firestore, bracketCollection.getKey(divisionId)),
);

export const useBracketMatches = defineLiveQuery(
  'getBracketMatches',
  ({ firestore }, { eventId, divisionId }: { eventId: string; divisionId: string }) =>
    observeQuery(
      firestore,
      matchCollection,
      ...createCompetitionFilters({ eventId, competitionId: divisionId, published: true }),
      where('stage', '==', 'elimination'),
    ),
);

/** The earliest unsettled matches of all divisions. */
export const useCourtBoardMatches = defineLiveQuery(
  'getCourtBoardMatches',
  ({ firestore }, eventId: string) =>
    observeQuery(
      firestore,
      matchCollection,
      where('eventId', '==', eventId),
      where('published', '==', true),
      where('isCancelled', '==', false),
      where('status', 'in', UNSETTLED_STATUSES),
      orderBy('scheduledAt'),
      limit(COURT_BOARD_MATCH_LIMIT),
    ),
);

export const useCheckedInIds = defineLiveQuery(
  'getCheckedInIds',
  ({ firestore }, eventId: string) =>
    mapSource(
      observeDocument(firestore, checkInListCollection.getKey(eventId)),
      (checkInList) => checkInList?.playerIds ?? [],
    ),
);
