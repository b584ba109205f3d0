import { orderBy, where, type QueryConstraint } from 'firebase/firestore';

import type { Competition } from '@/domain/events/competition';
import { matchCollection, type Match } from '@/domain/matches/match';
import { absenceCollection, isAffectedByAbsence, type Absence } from '@/domain/schedule/absence';
import { byeListCollection } from '@/domain/schedule/byes';
import { createEmptySchedule, scheduleCollection } from '@/domain/schedule/schedule';
import {
  concatSources,
  mapSource,
  observeDocument,
  observeDocuments,
  observeQuery,
} from '@/lib/firebase/liveSource';

import { defineLiveQuery, type LiveQueryContext } from './defineLiveQuery';

/** An absence whose player is still in `matches`, earliest first. */
export interface UncoveredAbsence {
  absence: Absence;
  matches: [Match, ...Match[]];
}

/** For organizers. A competition without a stored schedule has an empty one. */
export const useSchedule = defineLiveQuery(
  'getSchedule',
  ({ firestore }, competition: Pick<Competition, 'id' | 'eventId'>) =>
    mapSource(
      observeDocument(firestore, scheduleCollection.getKey(competition.id)),
      (schedule) => schedule ?? createEmptySchedule(competition),
    ),
);

export const useByeLists = defineLiveQuery('getByeLists', ({ firestore }, seasonIds: string[]) =>
  observeDocuments(firestore, byeListCollection, seasonIds),
);

/** The absences of the user and their partners that have not ended, across events. */
export const useMyAbsences = defineLiveQuery('getMyAbsences', (context) =>
  observeAbsences(context, where('viewerIds', 'array-contains', context.userId)),
);

/** For organizers: the event's absences that have not ended. */
export const useEventAbsences = defineLiveQuery('getEventAbsences', (context, eventId: string) =>
  observeAbsences(context, where('eventId', '==', eventId)),
);

const useUncoveredAmong = defineLiveQuery(
  'getUncoveredAbsences',
  (context, absences: Absence[]) =>
    concatSources(...absences.map((absence) => observeIfUncovered(context, absence))),
  'none',
);

/** For organizers. Empty until loaded. */
export function useUncoveredAbsences(eventId: string): UncoveredAbsence[] {
  const absences = useEventAbsences(eventId).data;
  return useUncoveredAmong(absences ?? null).data ?? [];
}

function observeAbsences({ firestore }: LiveQueryContext, filter: QueryConstraint) {
  return observeQuery(firestore, absenceCollection, filter, where('endsAt', '>', Date.now()));
}

function observeIfUncovered({ firestore }: LiveQueryContext, absence: Absence) {
  const playerMatches = observeQuery(
    firestore,
    matchCollection,
    where('eventId', '==', absence.eventId),
    where('playerIds', 'array-contains', absence.playerId),
    where('scheduledAt', '>=', absence.startsAt),
    where('scheduledAt', '<', absence.endsAt),
    orderBy('scheduledAt'),
  );
  return mapSource(playerMatches, (matches): UncoveredAbsence[] => {
    const [firstMatch, ...otherMatches] = matches.filter(
      (match) => match.published && !match.isCancelled && isAffectedByAbsence(match, absence),
    );
    return firstMatch ? [{ absence, matches: [firstMatch, ...otherMatches] }] : [];
  });
}
