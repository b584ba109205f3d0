import compact from 'lodash/compact';
import { useMemo } from 'react';

import { HOUR_MS } from '@/domain/core/durations';
import type { Match } from '@/domain/matches/match';
import { listScheduleEntries, type ScheduleEntry } from '@/domain/schedule/playerSchedule';
import { useMyRegistrations } from '@/slices/rosterApi';
import { useByeLists, useMyAbsences } from '@/slices/scheduleApi';

import { useNow } from './useNow';
import { useUserId } from './useSession';

/** Adds the user's byes and absences to their `matches`, as those load. */
export function useScheduleEntries(matches: Match[]): ScheduleEntry[] {
  const userId = useUserId();
  const now = useNow(HOUR_MS);
  const registrations = useMyRegistrations().data;
  const seasonIds = registrations
    ?.filter(({ divisionId }) => divisionId === null)
    .map(({ competitionId }) => competitionId);
  const byeLists = useByeLists(seasonIds ?? null).data;
  const absences = useMyAbsences().data;

  return useMemo(() => {
    const playerSchedule = {
      matches,
      byeLists: byeLists ?? [],
      teamIds: compact(registrations?.map(({ teamId }) => teamId)),
      absences: absences?.filter(({ playerId }) => playerId === userId) ?? [],
    };
    return listScheduleEntries(playerSchedule, now);
  }, [matches, byeLists, registrations, absences, userId, now]);
}
