import { rosterCommands } from '@/domain/roster/commands';
import { pairTeams } from '@/domain/roster/partners';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';

export const pairPlayers = defineRosterHandler(
  rosterCommands.pairPlayers,
  'organizer',
  async (unit, scope, { callerId, input }) => {
    await changeRoster(unit, scope, {
      cause: 'partnered',
      actorId: callerId,
      apply: (roster) => pairTeams(roster, input.teamId, input.otherTeamId),
    });
  },
);
