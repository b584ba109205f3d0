import { rosterCommands } from '@/domain/roster/commands';
import { removeInvite } from '@/domain/roster/partners';
import { getOwnTeamOrRefuse } from '@/domain/roster/roster';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';

export const withdrawInvite = defineRosterHandler(
  rosterCommands.withdrawInvite,
  'viewer',
  async (unit, scope, { callerId, input }) => {
    await changeRoster(unit, scope, {
      cause: 'edited',
      actorId: callerId,
      apply: (roster) =>
        removeInvite(roster, getOwnTeamOrRefuse(roster, callerId).id, input.inviteeId),
    });
  },
);
