import type { Competition } from '@/domain/events/competition';
import { createEmptyRoster, rosterCollection, type Roster } from '@/domain/roster/roster';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import {
  assertCompetitionWritable,
  assertEventRole,
  loadCompetition,
  type CompetitionScope,
  type EventRole,
} from '@/functions/events/loadEvent';

export async function loadRoster(unit: UnitOfWork, competition: Competition): Promise<Roster> {
  const roster = await unit.get(rosterCollection.getKey(competition.id));
  return roster ?? createEmptyRoster(competition);
}

/**
 * Loads a competition for a roster change, without an access check. The roster is read first: an
 * edit of the competition also writes the roster, so a stale competition fails its precondition.
 */
export async function loadRosterScope(
  unit: UnitOfWork,
  competitionId: string,
): Promise<CompetitionScope> {
  await unit.get(rosterCollection.getKey(competitionId));
  return loadCompetition(unit, competitionId);
}

/** Loads a competition for a roster change by `callerId`. Refuses an archived or cancelled one. */
export async function loadRosterScopeAs(
  unit: UnitOfWork,
  role: EventRole,
  callerId: string,
  competitionId: string,
): Promise<CompetitionScope> {
  const scope = await loadRosterScope(unit, competitionId);
  await assertEventRole(unit, role, callerId, scope.event);
  assertCompetitionWritable(scope.competition);
  return scope;
}
