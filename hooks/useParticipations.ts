import type { Competition } from '@/domain/events/competition';
import type { SportEvent } from '@/domain/events/event';
import { getParticipation, type Participation } from '@/domain/roster/participation';
import { toPlayer } from '@/domain/roster/team';
import { useMyProfile } from '@/slices/accountApi';
import type { LiveQueryResult } from '@/slices/defineLiveQuery';
import { useCompetitions, useEvent } from '@/slices/eventsApi';
import { useMyRegistrations, useRosters } from '@/slices/rosterApi';

import { combineQueries } from './combineQueries';
import { useNow } from './useNow';

export interface EventParticipations {
  event: SportEvent;
  /** Every season or division, past ones included. */
  competitions: Competition[];
  /** One for the current season, or one for each division. */
  participations: [Participation, ...Participation[]];
}

/** Follows an event and the viewer's relation to each of its current competitions. */
export function useParticipations(eventId: string): LiveQueryResult<EventParticipations | null> {
  const now = useNow();
  const registrations = useMyRegistrations().data;
  const eventQuery = useEvent(eventId);
  const query = combineQueries({
    event: eventQuery,
    competitions: useCompetitions(eventId),
    rosters: useRosters(eventQuery.data?.summary.competitions.map(({ id }) => id) ?? null),
    profile: useMyProfile(),
  });
  if (!query.data) return { ...query, data: query.data };

  const { event, competitions, rosters, profile } = query.data;
  const [first, ...others] = competitions.flatMap((competition) => {
    const roster = rosters.find(({ id }) => id === competition.id);
    const context = { event, competition, now };
    return roster ? getParticipation(context, roster, toPlayer(profile), registrations) : [];
  });
  return { ...query, data: first && { event, competitions, participations: [first, ...others] } };
}
