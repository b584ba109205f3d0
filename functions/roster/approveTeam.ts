import { approveEntry } from '@/domain/roster/approvals';
import { rosterCommands } from '@/domain/roster/commands';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';

export const approveTeam = defineRosterHandler(
  rosterCommands.approveTeam,
  'organizer',
  async (unit, scope, { callerId, input }) => {
    await changeRoster(unit, scope, {
      cause: 'approved',
      actorId: callerId,
      apply: (roster) => approveEntry(roster, input.teamId),
    });
  },
);
