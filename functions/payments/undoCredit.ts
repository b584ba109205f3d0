import { removeCredit } from '@/domain/payments/adjustments';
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
    // Like a refund, cash can be returned after its competition has become read-only.
    const isCashReturn = credits.some(({ id, isReturnable }) => id === creditId && isReturnable);
    if (isCashReturn) await loadEventAs(unit, 'organizer', callerId, eventId);
    else await loadTeamScopeAsOrganizer(unit, callerId, teamId);
    await changeBalance(unit, teamId, (balance) => removeCredit(balance, creditId));
  },
);
