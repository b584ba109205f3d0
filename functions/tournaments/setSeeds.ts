import { CommandError } from '@/domain/core/CommandError';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { assignSeeds } from '@/domain/tournaments/pools';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { changeRoster } from '@/functions/roster/changeRoster';

import { loadOrganizedDivision } from './loadTournament';

export const setSeeds = defineAtomicHandler(
  tournamentCommands.setSeeds,
  async (unit, { callerId, input }) => {
    const scope = await loadOrganizedDivision(unit, callerId, input.divisionId);
    if (scope.competition.status !== 'open') {
      throw new CommandError('failed-precondition', 'Undo the pools before you change the seeds.');
    }
    await changeRoster(unit, scope, {
      cause: 'edited',
      actorId: callerId,
      apply: (roster) => assignSeeds(roster, input.teamIds),
    });
  },
);
