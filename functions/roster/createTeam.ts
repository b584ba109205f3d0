import { rosterCommands } from '@/domain/roster/commands';
import { enterPlayer } from '@/domain/roster/entries';
import { invitePlayer } from '@/domain/roster/partners';
import { getTeamOrRefuse } from '@/domain/roster/roster';
import { generateId } from '@/functions/core/ids';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';
import { loadPartner, loadPlayer } from './loadPlayer';

export const createTeam = defineRosterHandler(
  rosterCommands.createTeam,
  'viewer',
  async (unit, scope, { callerId, input }) => {
    const { name, mode, partnerUsername } = input;
    const [player, partner] = await Promise.all([
      loadPlayer(unit, callerId),
      loadPartner(unit, partnerUsername),
    ]);
    const teamId = generateId();
    const { after } = await changeRoster(unit, scope, {
      cause: 'joined',
      actorId: callerId,
      apply: (roster, context) => {
        const enteredRoster = enterPlayer(roster, context, player, { id: teamId, name, mode });
        return invitePlayer(enteredRoster, context, teamId, partner);
      },
    });
    return { teamId, status: getTeamOrRefuse(after, teamId).status };
  },
);
