import { CommandError } from '@/domain/core/CommandError';
import type { Competition } from '@/domain/events/competition';
import { absenceCollection, type Absence } from '@/domain/schedule/absence';
import { byeListCollection, type Bye } from '@/domain/schedule/byes';
import type { RosterScope } from '@/domain/schedule/plannedMatch';
import {
  createEmptySchedule,
  isScheduledSeason,
  scheduleCollection,
  type Schedule,
} from '@/domain/schedule/schedule';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadWritableCompetitionAs, type CompetitionScope } from '@/functions/events/loadEvent';
import { loadRoster } from '@/functions/roster/loadRoster';

import { lockEventSchedule, SCHEDULE_BUSY_MESSAGE } from './scheduleLock';

interface ScheduleScope extends CompetitionScope {
  schedule: Schedule;
}

export async function loadSchedule(unit: UnitOfWork, competition: Competition): Promise<Schedule> {
  const schedule = await unit.get(scheduleCollection.getKey(competition.id));
  return schedule ?? createEmptySchedule(competition);
}

export async function updateSchedule(
  unit: UnitOfWork,
  competition: Competition,
  fields: Partial<Schedule>,
): Promise<void> {
  const schedule = await loadSchedule(unit, competition);
  unit.set(scheduleCollection.getKey(competition.id), { ...schedule, ...fields });
}

/** Loads and locks any competition's schedule for an organizer. Refuses while a job is running. */
export async function loadEditableSchedule(
  unit: UnitOfWork,
  callerId: string,
  competitionId: string,
): Promise<ScheduleScope> {
  const scope = await loadWritableCompetitionAs(unit, 'organizer', callerId, competitionId);
  await lockEventSchedule(unit, scope.event.id);
  const schedule = await loadSchedule(unit, scope.competition);
  if (schedule.job) throw new CommandError('aborted', SCHEDULE_BUSY_MESSAGE);
  return { ...scope, schedule };
}

/** Like `loadEditableSchedule`, with the roster. Refuses a ladder or a tournament. */
export async function loadEditableSeason(
  unit: UnitOfWork,
  callerId: string,
  seasonId: string,
): Promise<RosterScope & { schedule: Schedule }> {
  const scope = await loadEditableSchedule(unit, callerId, seasonId);
  if (!isScheduledSeason(scope)) {
    const source = scope.event.type === 'tournament' ? 'its pools and bracket' : 'challenges';
    throw new CommandError('failed-precondition', `This event’s matches come from ${source}.`);
  }
  return { ...scope, roster: await loadRoster(unit, scope.competition) };
}

/** Loads the event's absences that have not ended. */
export function loadAbsences(unit: UnitOfWork, eventId: string): Promise<Absence[]> {
  return unit.query(absenceCollection, (absences) =>
    absences.where('eventId', '==', eventId).where('endsAt', '>', unit.now),
  );
}

export async function loadByes(unit: UnitOfWork, seasonId: string): Promise<Bye[]> {
  return (await unit.get(byeListCollection.getKey(seasonId)))?.byes ?? [];
}

export async function updateByes(
  unit: UnitOfWork,
  { event, competition: { id } }: CompetitionScope,
  transform: (byes: Bye[]) => Bye[],
): Promise<void> {
  const byes = transform(await loadByes(unit, id));
  unit.set(byeListCollection.getKey(id), { id, eventId: event.id, timeZone: event.timeZone, byes });
}
