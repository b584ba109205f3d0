import { removeCredit, returnCredit } from '@/domain/payments/adjustments';
import { paymentCommands } from '@/domain/payments/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { loadEventAs } from '@/functions/events/loadEvent';

import { changeBalance } from './changeBalance';
import { loadTeamScopeAsOrganizer } from './loadTeamScope';
import { loadBalance } from './stageBalance';

export const undoCredit = defineAtomicHandler(
  paymentCommands.undoCredit,
  async (unit, { callerId, input: { teamId, creditId } }) => {
    const { eventId, credits } = await loadBalance(unit, teamId);
    const credit = credits.find(({ id }) => id === creditId);
    if (credit?.isReturnable) {
      // Like a refund, cash can be returned after its competition has become read-only.
      await loadEventAs(unit, 'organizer', callerId, eventId);
      await changeBalance(unit, teamId, (balance) => returnCredit(balance, credit, unit.now));
    } else {
      await loadTeamScopeAsOrganizer(unit, callerId, teamId);
      await changeBalance(unit, teamId, (balance) => removeCredit(balance, creditId));
    }
  },
);
