import type { SportEvent } from '@/domain/events/event';
import type { Player } from '@/domain/roster/team';
import { listExpectedPlayers } from '@/domain/tournaments/checkIn';
import type { LiveQueryResult } from '@/slices/defineLiveQuery';
import { useRosters } from '@/slices/rosterApi';
import { useCheckedInIds } from '@/slices/tournamentsApi';

import { combineQueries } from './combineQueries';

export interface Attendee extends Player {
  isCheckedIn: boolean;
  divisionNames: string[];
}

/** Every player with a spot in the tournament, by name. */
export function useAttendees(event: SportEvent): LiveQueryResult<Attendee[] | null> {
  const divisions = event.summary.competitions;
  const query = combineQueries({
    rosters: useRosters(divisions.map(({ id }) => id)),
    checkedInIds: useCheckedInIds(event.id),
  });
  if (!query.data) return { ...query, data: query.data };

  const checkedInIds = new Set(query.data.checkedInIds);
  const { rosters } = query.data;
  const entryLists = divisions.map(({ id, name }) => {
    const players = listExpectedPlayers(rosters.filter((roster) => roster.id === id));
    return { name, playerIds: new Set(players.map((player) => player.id)) };
  });
  const attendees = listExpectedPlayers(rosters).map((player) => ({
    ...player,
    isCheckedIn: checkedInIds.has(player.id),
    divisionNames: entryLists
      .filter(({ playerIds }) => playerIds.has(player.id))
      .map(({ name }) => name),
  }));
  return { ...query, data: attendees };
}
