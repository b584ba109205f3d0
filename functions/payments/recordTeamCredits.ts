import { addCredit } from '@/domain/payments/adjustments';
import { getOwedCents } from '@/domain/payments/balance';
import { paymentCommands } from '@/domain/payments/commands';
import { createPaidStatusChange } from '@/domain/payments/teamBalance';
import { generateId } from '@/functions/core/ids';
import { changeRoster } from '@/functions/roster/changeRoster';
import { defineRosterHandler } from '@/functions/roster/defineRosterHandler';
import { loadRoster } from '@/functions/roster/loadRoster';

import { saveBalance } from './saveBalance';
import { loadBalance } from './stageBalance';

export const recordTeamCredits = defineRosterHandler(
  paymentCommands.recordTeamCredits,
  'organizer',
  async (unit, scope, { callerId, input: { teamIds, kind } }) => {
    const { teams } = await loadRoster(unit, scope.competition);
    const owingTeams = teams.filter(
      ({ id, status }) => status === 'awaiting_payment' && teamIds.includes(id),
    );
    const balances = await Promise.all(
      owingTeams.map(async (team) => {
        const balance = await loadBalance(unit, team.id);
        const adjustment = {
          id: generateId(),
          amountCents: getOwedCents(balance),
          recordedBy: callerId,
          createdAt: unit.now,
        };
        return saveBalance(unit, addCredit(balance, kind, null, adjustment));
      }),
    );
    await changeRoster(unit, scope, createPaidStatusChange(balances));
  },
);
