import { guestCommands } from '@/domain/guests/commands';
import { getGuestEntryOrRefuse } from '@/domain/guests/replaceGuest';
import { defineRosterHandler } from '@/functions/roster/defineRosterHandler';
import { loadRoster } from '@/functions/roster/loadRoster';

import { deleteGuestInvite } from './guestInvites';

export const withdrawGuestInvite = defineRosterHandler(
  guestCommands.withdrawGuestInvite,
  'organizer',
  async (unit, { competition }, { input }) => {
    const { guest } = getGuestEntryOrRefuse(await loadRoster(unit, competition), input.guestId);
    await deleteGuestInvite(unit, guest.id);
  },
);
