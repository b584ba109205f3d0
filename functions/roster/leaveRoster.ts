import { rosterCommands } from '@/domain/roster/commands';
import { removePlayer } from '@/domain/roster/departures';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';

export const leaveRoster = defineRosterHandler(
  rosterCommands.leave,
  'viewer',
  async (unit, scope, { callerId }) => {
    await changeRoster(unit, scope, {
      cause: 'left',
      actorId: callerId,
      apply: (roster) => removePlayer(roster, callerId),
    });
  },
);
