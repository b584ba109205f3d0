import { CommandError } from '@/domain/core/CommandError';
import { assertDateNotPast } from '@/domain/events/assertDateNotPast';
import { scheduleCommands } from '@/domain/schedule/commands';
import { diffMatches } from '@/domain/schedule/matchChanges';
import { getMatchDate, isMovable, moveMatch, resolveSlot } from '@/domain/schedule/matchTimes';
import { isScheduledSeason } from '@/domain/schedule/schedule';
import { extendSeason } from '@/domain/schedule/seasonDates';
import { assertBracketOrder } from '@/domain/tournaments/assertBracketOrder';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { saveCompetition } from '@/functions/events/saveCompetition';
import { loadMatch } from '@/functions/results/loadMatch';
import { loadStageMatches } from '@/functions/tournaments/loadTournament';

import { assertSlotsFree } from './loadMatches';
import { loadEditableSchedule } from './loadSchedule';
import { saveMatchChanges } from './saveMatchChanges';

export const rescheduleMatch = defineAtomicHandler(
  scheduleCommands.rescheduleMatch,
  async (unit, { callerId, input }) => {
    const match = await loadMatch(unit, input.matchId);
    const scope = await loadEditableSchedule(unit, callerId, match.competitionId);
    if (!isMovable(match)) {
      throw new CommandError('failed-precondition', 'This match is over, so it can’t be moved.');
    }
    if (input.date !== getMatchDate(match)) {
      assertDateNotPast('date', input.date, match.timeZone, unit.now);
    }
    if (isScheduledSeason(scope) && input.date > scope.competition.endDate) {
      const extendedSeason = extendSeason(scope, input.date, 'date');
      if (match.published) await saveCompetition(unit, extendedSeason);
    }

    const movedMatch = moveMatch(match, resolveSlot(scope.event, input));
    if (match.stage === 'elimination') {
      assertBracketOrder(
        movedMatch,
        await loadStageMatches(unit, match.competitionId, match.stage),
      );
    }
    await assertSlotsFree(unit, scope, [movedMatch]);
    await saveMatchChanges(unit, scope, diffMatches([match], [movedMatch]), { actorId: callerId });
  },
);
