import { CommandError } from '@/domain/core/CommandError';
import { rosterCommands } from '@/domain/roster/commands';
import { withdrawTeam } from '@/domain/roster/departures';
import { admitMovedTeam, canMoveTeam } from '@/domain/roster/divisionMoves';
import { getTeamOrRefuse } from '@/domain/roster/roster';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';
import { loadRoster, loadRosterScopeAs } from './loadRoster';

export const moveTeam = defineRosterHandler(
  rosterCommands.moveTeam,
  'organizer',
  async (unit, scope, { callerId, input }) => {
    const team = getTeamOrRefuse(await loadRoster(unit, scope.competition), input.teamId);
    const targetScope = await loadRosterScopeAs(
      unit,
      'organizer',
      callerId,
      input.targetCompetitionId,
    );
    if (!canMoveTeam(team, scope.competition, targetScope.competition)) {
      throw new CommandError(
        'failed-precondition',
        'A team can only move to another division of the same format, before pools are drawn.',
      );
    }

    await changeRoster(unit, scope, {
      cause: 'moved_out',
      actorId: callerId,
      apply: (roster) => withdrawTeam(roster, team.id),
    });
    await changeRoster(unit, targetScope, {
      cause: 'moved_in',
      actorId: callerId,
      apply: (roster, context) => admitMovedTeam(roster, context, team),
    });
  },
);
