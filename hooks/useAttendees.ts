import type { SportEvent } from '@/domain/events/event';
import type { Player } from '@/domain/roster/team';
import { listExpectedPlayers } from '@/domain/tournaments/checkIn';
import type { LiveQueryResult } from '@/slices/defineLiveQuery';
import { useRosters } from '@/slices/rosterApi';
import { useCheckedInIds } from '@/slices/tournamentsApi';

import { combineQueries } from './combineQueries';

export interface Attendee extends Player {
  isCheckedIn: boolean;
}

/** Every player with a spot in the tournament, by name. */
export function useAttendees(event: SportEvent): LiveQueryResult<Attendee[] | null> {
  const query = combineQueries({
    rosters: useRosters(event.summary.competitions.map(({ id }) => id)),
    checkedInIds: useCheckedInIds(event.id),
  });
  if (!query.data) return { ...query, data: query.data };

  const checkedInIds = new Set(query.data.checkedInIds);
  const attendees = listExpectedPlayers(query.data.rosters).map((player) => ({
    ...player,
    isCheckedIn: checkedInIds.has(player.id),
  }));
  return { ...query, data: attendees };
}
