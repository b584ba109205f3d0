import type { RosterUpdate } from '@/domain/roster/rosterUpdate';
import { holdsSpot } from '@/domain/roster/team';
import { applyMatch } from '@/domain/standings/recordedResults';
import { applyRoster } from '@/domain/standings/resultRecord';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { ResultChange } from '@/functions/results/resultChange';

import { updateStandings } from './updateStandings';

export function applyResultToStandings(unit: UnitOfWork, { after }: ResultChange): Promise<void> {
  return updateStandings(unit, after.competitionId, (record) => applyMatch(record, after));
}

export async function applyRosterToStandings(
  unit: UnitOfWork,
  { competition, after: roster, teamChanges }: RosterUpdate,
): Promise<void> {
  const isAffected = teamChanges.some(
    ({ before, after }) => after.status === 'confirmed' || (before !== null && holdsSpot(before)),
  );
  if (!isAffected) return;
  await updateStandings(unit, competition.id, (record) => applyRoster(record, roster.teams));
}
