import { removeCredit } from '@/domain/payments/adjustments';
import { paymentCommands } from '@/domain/payments/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { changeBalance } from './changeBalance';
import { loadTeamScopeAsOrganizer } from './loadTeamScope';

export const undoCredit = defineAtomicHandler(
  paymentCommands.undoCredit,
  async (unit, { callerId, input: { teamId, creditId } }) => {
    await loadTeamScopeAsOrganizer(unit, callerId, teamId);
    await changeBalance(unit, teamId, (balance) => removeCredit(balance, creditId));
  },
);
