import { resultCommands } from '@/domain/results/commands';
import { applyConfirmation } from '@/domain/results/playerActions';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadScorableMatch } from './loadMatch';
import { saveMatchResult } from './saveMatchResult';

export const confirmResult = defineAtomicHandler(
  resultCommands.confirmResult,
  async (unit, { callerId, input }) => {
    const { match } = await loadScorableMatch(unit, callerId, input.matchId);
    const action = { actorId: callerId, now: unit.now };
    await saveMatchResult(unit, applyConfirmation(match, input.submissionId, action));
  },
);
