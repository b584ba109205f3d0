import { CommandError } from '@/domain/core/CommandError';
import { scheduleCommands } from '@/domain/schedule/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { setTeamResultsVoided } from '@/functions/standings/updateStandings';

import { loadEditableSeason, updateSchedule } from './loadSchedule';

export const setDropoutResults = defineAtomicHandler(
  scheduleCommands.setDropoutResults,
  async (unit, { callerId, input: { seasonId, teamId, areResultsKept } }) => {
    const { competition: season, schedule } = await loadEditableSeason(unit, callerId, seasonId);
    if (!schedule.dropouts.some((dropout) => dropout.teamId === teamId)) {
      throw new CommandError('failed-precondition', 'That team hasn’t dropped out.');
    }
    const dropouts = schedule.dropouts.map((dropout) =>
      dropout.teamId === teamId ? { teamId, areResultsKept } : dropout,
    );
    await updateSchedule(unit, season, { dropouts });
    await setTeamResultsVoided(unit, seasonId, teamId, !areResultsKept);
  },
);
