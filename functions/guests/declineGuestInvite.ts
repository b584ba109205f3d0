import { getAdminPath } from '@/domain/core/routes';
import { guestCommands } from '@/domain/guests/commands';
import { getGuestEntryOrRefuse } from '@/domain/guests/replaceGuest';
import { notifyUsers } from '@/functions/notifications/notifyUsers';
import { defineRosterHandler } from '@/functions/roster/defineRosterHandler';
import { loadRoster } from '@/functions/roster/loadRoster';

import { consumeGuestInvite } from './guestInvites';

export const declineGuestInvite = defineRosterHandler(
  guestCommands.declineGuestInvite,
  'viewer',
  async (unit, { event, competition }, { callerId, commandId, input }) => {
    await consumeGuestInvite(unit, input.guestId, callerId);
    const { guest } = getGuestEntryOrRefuse(await loadRoster(unit, competition), input.guestId);
    // The notice names only the guest, because the organizer may know just an e-mail address.
    await notifyUsers(unit, {
      userIds: event.organizerIds,
      kind: 'registration',
      title: `The invite for ${guest.displayName} was declined`,
      body: `They stay in ${event.name} as a guest unless you remove them.`,
      path: getAdminPath(event.id, 'roster', competition.id),
      deduplicationKey: `guest-declined:${commandId}`,
      mentionedUserIds: [guest.id],
    });
  },
);
