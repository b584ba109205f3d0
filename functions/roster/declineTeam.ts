import { declineEntry } from '@/domain/roster/approvals';
import { rosterCommands } from '@/domain/roster/commands';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';

export const declineTeam = defineRosterHandler(
  rosterCommands.declineTeam,
  'organizer',
  async (unit, scope, { callerId, input }) => {
    await changeRoster(unit, scope, {
      cause: 'declined',
      actorId: callerId,
      apply: (roster) => declineEntry(roster, input.teamId),
    });
  },
);
