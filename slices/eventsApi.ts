import { where } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';

import {
  divisionCollection,
  getCompetitionKey,
  omitRemovedDivisions,
  seasonCollection,
  type Competition,
} from '@/domain/events/competition';
import { getEventKey, isTournamentId } from '@/domain/events/event';
import {
  mapSource,
  observeDocument,
  observeDocuments,
  observeQuery,
} from '@/lib/firebase/liveSource';

import { defineLiveQuery } from './defineLiveQuery';

export const useEvent = defineLiveQuery('getEvent', ({ firestore }, eventId: string) =>
  observeDocument(firestore, getEventKey(eventId)),
);

/** Leagues and tournaments alike. */
export const useEvents = defineLiveQuery('getEvents', ({ firestore }, eventIds: string[]) =>
  observeDocuments(firestore, { getKey: getEventKey }, eventIds),
);

export const useCompetition = defineLiveQuery(
  'getCompetition',
  ({ firestore }, competitionId: string) =>
    observeDocument(firestore, getCompetitionKey(competitionId)),
);

/** A tournament's divisions in display order, or a league's seasons, newest first. */
export const useCompetitions = defineLiveQuery(
  'getCompetitions',
  ({ firestore }, eventId: string) => {
    const collection = isTournamentId(eventId) ? divisionCollection : seasonCollection;
    return mapSource(
      observeQuery<Competition>(firestore, collection, where('eventId', '==', eventId)),
      (competitions) =>
        sortBy(omitRemovedDivisions(competitions), (competition) =>
          competition.type === 'division' ? competition.sortIndex : -competition.createdAt,
        ),
    );
  },
);
