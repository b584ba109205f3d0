import { rosterCommands } from '@/domain/roster/commands';
import { joinInvitingTeam } from '@/domain/roster/partners';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';
import { loadPlayer } from './loadPlayer';

export const acceptInvite = defineRosterHandler(
  rosterCommands.acceptInvite,
  'viewer',
  async (unit, scope, { callerId, input }) => {
    const player = await loadPlayer(unit, callerId);
    await changeRoster(unit, scope, {
      cause: 'partnered',
      actorId: callerId,
      apply: (roster, context) => joinInvitingTeam(roster, context, input.teamId, player),
    });
  },
);
