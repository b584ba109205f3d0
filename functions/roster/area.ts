import type { ServerArea } from '@/functions/core/serverArea';

import { acceptInvite } from './acceptInvite';
import { approveTeam } from './approveTeam';
import { createTeam } from './createTeam';
import { sweepFinishedRosters } from './deactivateRegistrations';
import { declineInvite } from './declineInvite';
import { declineTeam } from './declineTeam';
import { editTeam } from './editTeam';
import { invitePartner } from './invitePartner';
import { joinRoster } from './joinRoster';
import { leaveRoster } from './leaveRoster';
import { moveTeam } from './moveTeam';
import { pairPlayers } from './pairPlayers';
import { removeMember } from './removeMember';
import { removeTeam } from './removeTeam';
import { sweepPartnerDeadlines } from './sweepPartnerDeadlines';
import { withdrawInvite } from './withdrawInvite';

export const rosterArea: ServerArea = {
  handlers: [
    acceptInvite,
    approveTeam,
    createTeam,
    declineInvite,
    declineTeam,
    editTeam,
    invitePartner,
    joinRoster,
    leaveRoster,
    moveTeam,
    pairPlayers,
    removeMember,
    removeTeam,
    withdrawInvite,
  ],
  sweeps: [sweepPartnerDeadlines, sweepFinishedRosters],
};
