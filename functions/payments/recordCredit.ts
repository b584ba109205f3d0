import { addCredit } from '@/domain/payments/adjustments';
import { paymentCommands } from '@/domain/payments/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { generateId } from '@/functions/core/ids';

import { changeBalance } from './changeBalance';
import { loadTeamScopeAsOrganizer } from './loadTeamScope';

export const recordCredit = defineAtomicHandler(
  paymentCommands.recordCredit,
  async (unit, { callerId, input: { teamId, kind, playerId, amountCents } }) => {
    await loadTeamScopeAsOrganizer(unit, callerId, teamId);
    const adjustment = { id: generateId(), amountCents, recordedBy: callerId, createdAt: unit.now };
    await changeBalance(unit, teamId, (balance) => addCredit(balance, kind, playerId, adjustment));
  },
);
