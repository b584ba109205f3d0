import { CommandError } from '@/domain/core/CommandError';
import { isOrganizer } from '@/domain/events/event';
import { resultCommands } from '@/domain/results/commands';
import {
  applyRefereeSubmission,
  applySubmission,
  getAutoConfirmDelayMs,
} from '@/domain/results/playerActions';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadScorableMatch } from './loadMatch';
import { saveMatchResult } from './saveMatchResult';

export const submitResult = defineAtomicHandler(
  resultCommands.submitResult,
  async (unit, { callerId, input }) => {
    const { event, match } = await loadScorableMatch(unit, callerId, input.matchId);
    if (input.attempt !== undefined && input.attempt !== match.attempt) {
      throw new CommandError(
        'failed-precondition',
        'The organizer reset this match after you entered that score.',
      );
    }

    const autoConfirmDelayMs = getAutoConfirmDelayMs(event);
    const action = { actorId: callerId, now: unit.now, autoConfirmDelayMs };
    const isReferee = isOrganizer(event, callerId) && !match.playerIds.includes(callerId);
    const applyReport = isReferee ? applyRefereeSubmission : applySubmission;
    await saveMatchResult(unit, applyReport(match, input, action));
  },
);
