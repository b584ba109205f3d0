import { rosterCommands } from '@/domain/roster/commands';
import { withdrawTeam } from '@/domain/roster/departures';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';

export const removeTeam = defineRosterHandler(
  rosterCommands.removeTeam,
  'organizer',
  async (unit, scope, { callerId, input }) => {
    await changeRoster(unit, scope, {
      cause: 'removed',
      actorId: callerId,
      apply: (roster) => withdrawTeam(roster, input.teamId),
    });
  },
);
