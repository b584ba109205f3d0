import { resultCommands } from '@/domain/results/commands';
import { recordFinalResult } from '@/domain/results/matchTransitions';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { assertEventRole } from '@/functions/events/loadEvent';

import { loadScorableMatch } from './loadMatch';
import { saveMatchResult } from './saveMatchResult';

export const setFinalResult = defineAtomicHandler(
  resultCommands.setFinalResult,
  async (unit, { callerId, input }) => {
    const { event, match } = await loadScorableMatch(unit, callerId, input.matchId);
    await assertEventRole(unit, 'organizer', callerId, event);
    const source = { actorId: callerId, now: unit.now, note: input.note };
    await saveMatchResult(unit, recordFinalResult(match, input, source), input.agreement);
  },
);
