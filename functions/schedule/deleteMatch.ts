import { scheduleCommands } from '@/domain/schedule/commands';
import { assertNotStarted } from '@/domain/schedule/matchTimes';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { loadMatch } from '@/functions/results/loadMatch';

import { loadEditableSeason } from './loadSchedule';
import { saveMatchChanges } from './saveMatchChanges';

export const deleteMatch = defineAtomicHandler(
  scheduleCommands.deleteMatch,
  async (unit, { callerId, input }) => {
    const match = await loadMatch(unit, input.matchId);
    const scope = await loadEditableSeason(unit, callerId, match.competitionId);
    assertNotStarted(match);
    await saveMatchChanges(unit, scope, [{ before: match, after: null }], {
      actorId: callerId,
      reason: 'The organizer cancelled a match.',
    });
  },
);
