import union from 'lodash/union';

import { isActivePhase } from '@/domain/events/summarizeEvent';
import type { LiveQueryResult } from '@/slices/defineLiveQuery';
import { useOrganizedEvents } from '@/slices/organizerApi';
import { useMyRegistrations } from '@/slices/rosterApi';

import { combineQueries } from './combineQueries';

/** The current events that the user is registered in or organizes. */
export function useMyEventIds(): LiveQueryResult<string[] | null> {
  const query = combineQueries({
    registrations: useMyRegistrations(),
    organizedEvents: useOrganizedEvents(),
  });
  if (!query.data) return { ...query, data: query.data };

  const { registrations, organizedEvents } = query.data;
  const activeEvents = organizedEvents.filter(({ summary }) => isActivePhase(summary.phase));
  const eventIds = union(
    registrations.map(({ eventId }) => eventId),
    activeEvents.map(({ id }) => id),
  );
  return { ...query, data: eventIds };
}
