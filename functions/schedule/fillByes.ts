import { CommandError } from '@/domain/core/CommandError';
import { scheduleCommands } from '@/domain/schedule/commands';
import { diffMatches } from '@/domain/schedule/matchChanges';
import { planByeMatches } from '@/domain/schedule/planByeMatches';
import { getConfirmedTeamOrRefuse } from '@/domain/schedule/plannedMatch';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { generateId } from '@/functions/core/ids';

import { loadSeasonMatches } from './loadMatches';
import { loadAbsences, loadByes, loadEditableSeason } from './loadSchedule';
import { saveMatchChanges } from './saveMatchChanges';

export const fillByes = defineAtomicHandler(
  scheduleCommands.fillByes,
  async (unit, { callerId, input: { seasonId, teamId } }) => {
    const scope = await loadEditableSeason(unit, callerId, seasonId);
    const team = getConfirmedTeamOrRefuse(scope.roster, teamId);
    if (scope.schedule.generation) {
      throw new CommandError('failed-precondition', 'Publish or discard the draft first.');
    }

    const drafts = planByeMatches(scope, {
      teamId,
      byes: scope.competition.teamFormat === 'shuffle' ? [] : await loadByes(unit, seasonId),
      matches: await loadSeasonMatches(unit, seasonId),
      absences: await loadAbsences(unit, scope.event.id),
      now: unit.now,
      createMatchId: generateId,
    });
    if (drafts.length === 0) {
      const message = `There’s no bye with a free court for ${team.name}. Generate the schedule again instead.`;
      throw new CommandError('failed-precondition', message);
    }
    await saveMatchChanges(unit, scope, diffMatches([], drafts), { actorId: callerId });
    return { matchCount: drafts.length };
  },
);
