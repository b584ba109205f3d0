import { useIsFocused } from '@react-navigation/native';
import { useGlobalSearchParams, useLocalSearchParams, usePathname } from 'expo-router';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import type { Competition } from '@/domain/events/competition';
import type { SportEvent } from '@/domain/events/event';
import type { LiveQueryResult } from '@/slices/defineLiveQuery';
import { useCompetitions, useEvent } from '@/slices/eventsApi';
import { useMyRegistrations } from '@/slices/rosterApi';

import { combineQueries } from './combineQueries';

interface EventRouteData {
  event: SportEvent;
  competition: Competition;
  competitions: Competition[];
}

interface EventRoute {
  eventId: string;
  /** The last segment of the path. */
  tab: string;
  query: LiveQueryResult<EventRouteData | null>;
}

/**
 * Loads the event for a tabbed layout under event/[id]. The selected competition is the one in the
 * `competitionId` parameter, else the current season, the viewer's division or the first division.
 */
export function useEventRoute(): EventRoute {
  const { id: eventId } = useLocalSearchParams<{ id: string }>();
  const { tab, competitionId } = useChildRoute();
  const { data: registrations = [] } = useMyRegistrations();
  const query = combineQueries({
    event: useEvent(eventId),
    competitions: useCompetitions(eventId),
  });
  if (!query.data) return { eventId, tab, query: { ...query, data: query.data } };

  const { event, competitions } = query.data;
  const isDefault = ({ id }: Competition) =>
    event.type === 'league'
      ? id === event.currentSeasonId
      : registrations.some((registration) => registration.competitionId === id);
  const competition =
    competitions.find(({ id }) => id === competitionId) ??
    competitions.find(isDefault) ??
    competitions[0];
  const data = competition ? { event, competition, competitions } : null;
  return { eventId, tab, query: { ...query, data } };
}

/** The global route describes the top screen, so it is followed only while this layout has focus. */
function useChildRoute() {
  const isFocused = useIsFocused();
  const { competitionId } = useGlobalSearchParams<{ competitionId?: string }>();
  const globalRoute = { tab: usePathname().split('/').at(-1) ?? '', competitionId };
  const [childRoute, setChildRoute] = useState(globalRoute);
  if (isFocused && !isEqual(childRoute, globalRoute)) setChildRoute(globalRoute);
  return childRoute;
}
