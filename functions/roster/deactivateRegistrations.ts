import { registrationCollection } from '@/domain/roster/registration';
import { rosterCollection } from '@/domain/roster/roster';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { sweepDocuments } from '@/functions/core/sweepDocuments';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

export async function deactivateRegistrations(
  unit: UnitOfWork,
  competitionId: string,
): Promise<void> {
  const registrations = await unit.query(registrationCollection, (reference) =>
    reference.where('competitionId', '==', competitionId).where('isActive', '==', true),
  );
  for (const { id } of registrations) {
    unit.update(registrationCollection.getKey(id), { isActive: false });
  }
}

/** Deactivates long-finished registrations, so that a player's active list stays short. */
export function sweepFinishedRosters(server: ServerContext): Promise<void> {
  return sweepDocuments(
    server,
    rosterCollection,
    (rosters) => rosters.where('deactivatesAt', '<=', server.getNow()),
    ({ id }) =>
      runAtomically(server, async (unit) => {
        const key = rosterCollection.getKey(id);
        const deactivatesAt = (await unit.get(key))?.deactivatesAt ?? Infinity;
        if (deactivatesAt > unit.now) return;

        unit.update(key, { deactivatesAt: null });
        await deactivateRegistrations(unit, id);
      }),
  );
}
