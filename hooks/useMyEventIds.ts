import union from 'lodash/union';

import type { LiveQueryResult } from '@/slices/defineLiveQuery';
import { useActiveOrganizedEvents } from '@/slices/organizerApi';
import { useMyRegistrations } from '@/slices/rosterApi';

import { combineQueries } from './combineQueries';

/** The current events that the user is registered in or organizes. */
export function useMyEventIds(): LiveQueryResult<string[] | null> {
  const query = combineQueries({
    registrations: useMyRegistrations(),
    organizedEvents: useActiveOrganizedEvents(),
  });
  if (!query.data) return { ...query, data: query.data };

  const { registrations, organizedEvents } = query.data;
  const eventIds = union(
    registrations.map(({ eventId }) => eventId),
    organizedEvents.map(({ id }) => id),
  );
  return { ...query, data: eventIds };
}
