import { guestCommands } from '@/domain/guests/commands';
import { getGuestEntryOrRefuse } from '@/domain/guests/replaceGuest';
import { defineRosterHandler } from '@/functions/roster/defineRosterHandler';
import { loadRoster } from '@/functions/roster/loadRoster';

import { assertInvitable } from './findInvitees';
import { deleteGuestInvite, sendGuestInvites } from './guestInvites';

export const inviteAccount = defineRosterHandler(
  guestCommands.inviteAccount,
  'organizer',
  async (unit, scope, { input: { guestId, contact } }) => {
    const roster = await loadRoster(unit, scope.competition);
    const { guest } = getGuestEntryOrRefuse(roster, guestId);
    await assertInvitable(unit, roster, contact);
    await deleteGuestInvite(unit, guestId);
    await sendGuestInvites(unit, scope, [{ id: guestId, name: guest.displayName, contact }]);
  },
);
