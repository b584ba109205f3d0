import { rosterCommands } from '@/domain/roster/commands';
import { removeInvite } from '@/domain/roster/partners';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';

export const declineInvite = defineRosterHandler(
  rosterCommands.declineInvite,
  'viewer',
  async (unit, scope, { callerId, input }) => {
    await changeRoster(unit, scope, {
      cause: 'invite_declined',
      actorId: callerId,
      apply: (roster) => removeInvite(roster, input.teamId, callerId),
    });
  },
);
