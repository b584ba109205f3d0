import { rosterCommands } from '@/domain/roster/commands';
import { editOwnTeam } from '@/domain/roster/entries';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';

export const editTeam = defineRosterHandler(
  rosterCommands.editTeam,
  'viewer',
  async (unit, scope, { callerId, input }) => {
    await changeRoster(unit, scope, {
      cause: 'edited',
      actorId: callerId,
      apply: (roster, context) => editOwnTeam(roster, context, callerId, input),
    });
  },
);
