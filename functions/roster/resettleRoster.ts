import { isCompetitionReadOnly } from '@/domain/events/competition';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionChange } from '@/functions/events/competitionChange';

import { changeRoster } from './changeRoster';
import { deactivateRegistrations } from './deactivateRegistrations';

/** Applies a competition's new capacity, skill range or status to its roster. */
export async function resettleRoster(unit: UnitOfWork, change: CompetitionChange): Promise<void> {
  if (!change.previous) return;

  await changeRoster(unit, change, { cause: 'edited', actorId: null, apply: (roster) => roster });
  if (isCompetitionReadOnly(change.competition)) {
    await deactivateRegistrations(unit, change.competition.id);
  }
}
