import { rosterCommands } from '@/domain/roster/commands';
import { removePlayer } from '@/domain/roster/departures';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';

export const removeMember = defineRosterHandler(
  rosterCommands.removeMember,
  'organizer',
  async (unit, scope, { callerId, input }) => {
    await changeRoster(unit, scope, {
      cause: 'removed',
      actorId: callerId,
      apply: (roster) => removePlayer(roster, input.playerId),
    });
  },
);
