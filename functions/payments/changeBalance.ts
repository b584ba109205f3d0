import type { Balance } from '@/domain/payments/balance';
import { createPaidStatusChange } from '@/domain/payments/teamBalance';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { changeRoster } from '@/functions/roster/changeRoster';
import { loadRosterScope } from '@/functions/roster/loadRoster';

import { saveBalance } from './saveBalance';
import { loadBalance } from './stageBalance';

/** Applies a pure change, and confirms the team or starts a new hold if its fee status flips. */
export async function changeBalance(
  unit: UnitOfWork,
  teamId: string,
  applyChange: (balance: Balance) => Balance,
): Promise<Balance> {
  const before = await loadBalance(unit, teamId);
  const scope = await loadRosterScope(unit, before.competitionId);
  const after = await saveBalance(unit, applyChange(before));
  if (after.closedAt === null && after.isOwing !== before.isOwing) {
    await changeRoster(unit, scope, createPaidStatusChange([after]));
  }
  return after;
}
