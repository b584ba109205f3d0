import { CommandError } from '@/domain/core/CommandError';
import { DAY_MS } from '@/domain/core/durations';
import { paymentCommands } from '@/domain/payments/commands';
import { extendHold } from '@/domain/roster/holds';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { changeRoster } from '@/functions/roster/changeRoster';

import { loadTeamScopeAsOrganizer } from './loadTeamScope';
import { loadBalance } from './stageBalance';

const MAX_HOLD_MS = 365 * DAY_MS;

export const extendPaymentHold = defineAtomicHandler(
  paymentCommands.extendPaymentHold,
  async (unit, { callerId, input: { teamId, holdExpiresAt } }) => {
    const scope = await loadTeamScopeAsOrganizer(unit, callerId, teamId);
    const balance = await loadBalance(unit, teamId);
    const earliestDeadline = Math.max(unit.now, balance.holdExpiresAt ?? 0);
    if (holdExpiresAt <= earliestDeadline || holdExpiresAt > unit.now + MAX_HOLD_MS) {
      const message = 'Choose a later deadline, within a year.';
      throw new CommandError('invalid-argument', message, 'holdExpiresAt');
    }
    await changeRoster(unit, scope, {
      cause: 'edited',
      actorId: callerId,
      apply: (roster) => extendHold(roster, teamId, holdExpiresAt),
    });
  },
);
