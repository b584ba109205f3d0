import { resolveAdvancePerPool } from '@/domain/tournaments/pools';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionChange } from '@/functions/events/competitionChange';
import { updateStandings } from '@/functions/standings/updateStandings';

/** Carries an edit of `advancePerPool` during pool play into the standings. */
export async function syncAdvancePerPool(
  unit: UnitOfWork,
  { previous, competition }: CompetitionChange,
): Promise<void> {
  if (previous?.status !== 'pools' || competition.status !== 'pools') return;
  if (previous.advancePerPool === competition.advancePerPool) return;
  await updateStandings(unit, competition.id, (record) => ({
    ...record,
    advancePerPool: resolveAdvancePerPool(record.pools, competition.advancePerPool),
  }));
}
