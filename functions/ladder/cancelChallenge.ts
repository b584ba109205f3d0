import { CommandError } from '@/domain/core/CommandError';
import { isOrganizer } from '@/domain/events/event';
import { ladderCommands } from '@/domain/ladder/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { discardChallenge } from './challengeMatches';
import { loadChallenge } from './loadLadder';

export const cancelChallenge = defineAtomicHandler(
  ladderCommands.cancelChallenge,
  async (unit, call) => {
    const context = await loadChallenge(unit, call);
    const isWithdrawal = context.side === 'A' && !context.challenge.isAccepted;
    if (!isWithdrawal && !isOrganizer(context.event, call.callerId)) {
      throw new CommandError('permission-denied', 'Ask the organizer to cancel this challenge.');
    }
    await discardChallenge(unit, context, isWithdrawal ? 'withdrawn' : 'cancelled', call.callerId);
  },
);
