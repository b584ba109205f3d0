import { CommandError } from '@/domain/core/CommandError';
import { ladderCommands } from '@/domain/ladder/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { forfeitChallenge } from './forfeitChallenge';
import { loadReceivedChallenge } from './loadLadder';

export const declineChallenge = defineAtomicHandler(
  ladderCommands.declineChallenge,
  async (unit, call) => {
    const context = await loadReceivedChallenge(unit, call);
    if (context.challenge.isAccepted) {
      throw new CommandError('failed-precondition', 'This challenge has already been accepted.');
    }
    const source = { actorId: call.callerId, now: unit.now, note: 'The challenge was declined.' };
    await forfeitChallenge(unit, context, 'B', source);
  },
);
