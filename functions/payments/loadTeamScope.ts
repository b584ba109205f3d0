import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionScope } from '@/functions/events/loadEvent';
import { loadRosterScopeAs } from '@/functions/roster/loadRoster';

import { loadBalance } from './stageBalance';

/** Loads the competition of a team's balance. Refuses a non-organizer, and a read-only one. */
export async function loadTeamScopeAsOrganizer(
  unit: UnitOfWork,
  callerId: string,
  teamId: string,
): Promise<CompetitionScope> {
  const { competitionId } = await loadBalance(unit, teamId);
  return loadRosterScopeAs(unit, 'organizer', callerId, competitionId);
}
