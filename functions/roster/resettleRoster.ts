import { isCompetitionReadOnly } from '@/domain/events/competition';
import { registrationCollection } from '@/domain/roster/registration';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionChange } from '@/functions/events/competitionChange';

import { changeRoster } from './changeRoster';

/** Applies a competition's new capacity, skill range or status to its roster. */
export async function resettleRoster(unit: UnitOfWork, change: CompetitionChange): Promise<void> {
  if (!change.previous) return;

  await changeRoster(unit, change, { cause: 'edited', actorId: null, apply: (roster) => roster });
  if (isCompetitionReadOnly(change.competition)) {
    await deactivateRegistrations(unit, change.competition.id);
  }
}

async function deactivateRegistrations(unit: UnitOfWork, competitionId: string): Promise<void> {
  const registrations = await unit.query(registrationCollection, (reference) =>
    reference.where('competitionId', '==', competitionId).where('isActive', '==', true),
  );
  for (const { id } of registrations) {
    unit.update(registrationCollection.getKey(id), { isActive: false });
  }
}
