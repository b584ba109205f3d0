import { rosterCommands } from '@/domain/roster/commands';
import { enterPlayer } from '@/domain/roster/entries';
import { getTeamOrRefuse } from '@/domain/roster/roster';
import { generateId } from '@/functions/core/ids';

import { changeRoster } from './changeRoster';
import { defineRosterHandler } from './defineRosterHandler';
import { loadPlayer } from './loadPlayer';

export const joinRoster = defineRosterHandler(
  rosterCommands.join,
  'viewer',
  async (unit, scope, { callerId }) => {
    const player = await loadPlayer(unit, callerId);
    const teamId = generateId();
    const { after } = await changeRoster(unit, scope, {
      cause: 'joined',
      actorId: callerId,
      apply: (roster, context) => enterPlayer(roster, context, player, { id: teamId }),
    });
    return { teamId, status: getTeamOrRefuse(after, teamId).status };
  },
);
