import unionBy from 'lodash/unionBy';

import { divisionSchema, getCompetitionKey, type Competition } from '@/domain/events/competition';
import { getEventKey, type SportEvent } from '@/domain/events/event';
import { summarizeLeague, summarizeTournament } from '@/domain/events/summarizeEvent';
import { createEmptyRoster, rosterCollection } from '@/domain/roster/roster';
import { defineJob, runJob } from '@/functions/core/jobs';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

import type { CompetitionChange } from './competitionChange';
import { COMPETITION_OBSERVERS } from './competitionObservers';
import { loadCurrentSeason, loadDivisions } from './loadCompetitions';
import { loadCompetition, loadEvent, type CompetitionScope } from './loadEvent';

/** A batch is the previous version of one division, whose observers can fill a commit. */
export const divisionChangeJob = defineJob(
  'divisionChange',
  divisionSchema,
  async (unit, previous) =>
    runObservers(unit, { ...(await loadCompetition(unit, previous.id)), previous }),
);

/** Stages a new or changed competition of an existing event. See `saveEvent`. */
export async function saveCompetition(
  unit: UnitOfWork,
  competition: Competition,
): Promise<CompetitionScope> {
  const event = await saveEvent(unit, await loadEvent(unit, competition.eventId), [competition]);
  return { event, competition };
}

/**
 * Stages an event with its new or changed competitions, recomputes the event's derived fields,
 * gives each new competition an empty roster, and runs the competition observers.
 */
export async function saveEvent(
  unit: UnitOfWork,
  changedEvent: SportEvent,
  competitions: Competition[] = [],
): Promise<SportEvent> {
  const changes = await Promise.all(
    competitions.map((competition) => stageCompetition(unit, competition)),
  );
  const event = await summarizeEvent(unit, changedEvent, competitions);
  unit.set(getEventKey(event.id), event);

  const previousDivisions = [];
  for (const { previous, competition } of changes) {
    if (previous?.type === 'division') previousDivisions.push(previous);
    else await runObservers(unit, { event, previous, competition });
  }
  await runJob(unit, divisionChangeJob, previousDivisions);
  return event;
}

async function runObservers(unit: UnitOfWork, change: CompetitionChange): Promise<void> {
  for (const observe of COMPETITION_OBSERVERS) await observe(unit, change);
}

async function stageCompetition(unit: UnitOfWork, competition: Competition) {
  const { id } = competition;
  const previous = await unit.get(getCompetitionKey(id));
  unit.set(getCompetitionKey(id), competition);
  if (!previous) unit.set(rosterCollection.getKey(id), createEmptyRoster(competition));
  return { previous, competition };
}

async function summarizeEvent(
  unit: UnitOfWork,
  event: SportEvent,
  stagedCompetitions: Competition[],
): Promise<SportEvent> {
  if (event.type === 'league') {
    return summarizeLeague(event, await loadCurrentSeason(unit, event), unit.now);
  }
  const stagedDivisions = stagedCompetitions.filter((staged) => staged.type === 'division');
  const divisions = unionBy(stagedDivisions, await loadDivisions(unit, event), 'id');
  return summarizeTournament(event, divisions, unit.now);
}
