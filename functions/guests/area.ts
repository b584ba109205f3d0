import type { ServerArea } from '@/functions/core/serverArea';

import { acceptGuestInvite } from './acceptGuestInvite';
import { addGuest } from './addGuest';
import { declineGuestInvite } from './declineGuestInvite';
import { findUnknownUsernames } from './findUnknownUsernames';
import { importRoster } from './importRoster';
import { inviteAccount } from './inviteAccount';
import { deleteGuestInvitesJob, sweepGuestInvites } from './inviteCleanup';
import { withdrawGuestInvite } from './withdrawGuestInvite';

export const guestsArea: ServerArea = {
  handlers: [
    acceptGuestInvite,
    addGuest,
    declineGuestInvite,
    findUnknownUsernames,
    importRoster,
    inviteAccount,
    withdrawGuestInvite,
  ],
  sweeps: [sweepGuestInvites],
  jobs: [deleteGuestInvitesJob],
};
