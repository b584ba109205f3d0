import sortBy from 'lodash/sortBy';

import { getVenueDate } from '@/domain/events/venueTime';
import type { Match } from '@/domain/matches/match';

import type { Absence } from './absence';
import type { ByeList } from './byes';

export type ScheduleEntry = Pick<Match, 'id' | 'scheduledAt' | 'timeZone'> &
  (
    | { type: 'match'; match: Match }
    | { type: 'bye'; eventId: string; round: number }
    | { type: 'absence'; absence: Absence }
  );

interface PlayerSchedule {
  matches: Match[];
  byeLists: ByeList[];
  /** The player's teams, whose byes are listed. */
  teamIds: string[];
  absences: Absence[];
}

/** Merges a player's matches, absences, and byes from today on, in time order. */
export function listScheduleEntries(
  { matches, byeLists, teamIds, absences }: PlayerSchedule,
  now: number,
): ScheduleEntry[] {
  const absenceEntries = absences.map((absence): ScheduleEntry => {
    const { id, startsAt: scheduledAt, timeZone } = absence;
    return { type: 'absence', id, scheduledAt, timeZone, absence };
  });
  const matchEntries = matches.map((match): ScheduleEntry => {
    const { id, scheduledAt, timeZone } = match;
    return { type: 'match', id, scheduledAt, timeZone, match };
  });
  const byeEntries = byeLists.flatMap(({ eventId, timeZone, byes }) =>
    byes
      .filter(({ teamId }) => teamIds.includes(teamId))
      .filter(
        ({ scheduledAt }) => getVenueDate(scheduledAt, timeZone) >= getVenueDate(now, timeZone),
      )
      .map(({ teamId, round, scheduledAt }): ScheduleEntry => {
        const id = `${teamId} ${round} ${scheduledAt}`;
        return { type: 'bye', id, scheduledAt, timeZone, eventId, round };
      }),
  );
  return sortBy([...absenceEntries, ...matchEntries, ...byeEntries], 'scheduledAt');
}
