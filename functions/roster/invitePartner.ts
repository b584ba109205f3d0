import { rosterCommands } from '@/domain/roster/commands';
import { invitePlayer } from '@/domain/roster/partners';
import { getOwnTeamOrRefuse } from '@/domain/roster/roster';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';
import { loadPartner } from './loadPlayer';

export const invitePartner = defineRosterHandler(
  rosterCommands.invitePartner,
  'viewer',
  async (unit, scope, { callerId, input }) => {
    const partner = await loadPartner(unit, input.partnerUsername);
    await changeRoster(unit, scope, {
      cause: 'invited',
      actorId: callerId,
      apply: (roster, context) =>
        invitePlayer(roster, context, getOwnTeamOrRefuse(roster, callerId).id, partner),
    });
  },
);
