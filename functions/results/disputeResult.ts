import { resultCommands } from '@/domain/results/commands';
import { applyDispute } from '@/domain/results/playerActions';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadScorableMatch } from './loadMatch';
import { saveMatchResult } from './saveMatchResult';

export const disputeResult = defineAtomicHandler(
  resultCommands.disputeResult,
  async (unit, { callerId, input }) => {
    const { match } = await loadScorableMatch(unit, callerId, input.matchId);
    const action = {
      actorId: callerId,
      now: unit.now,
      note: input.note,
      submissionId: input.submissionId,
    };
    await saveMatchResult(unit, applyDispute(match, input.ownResult, action));
  },
);
