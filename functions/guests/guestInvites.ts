import { CommandError } from '@/domain/core/CommandError';
import { getEventPath } from '@/domain/core/routes';
import { isEmailContact } from '@/domain/guests/contact';
import { GUEST_INVITE_LIFETIME_MS, guestInviteCollection } from '@/domain/guests/guestInvite';
import { findTeamOfPlayer } from '@/domain/roster/roster';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { grantEventAccess, revokeEventAccess } from '@/functions/events/eventAccess';
import type { CompetitionScope } from '@/functions/events/loadEvent';
import { notifyUsers } from '@/functions/notifications/notifyUsers';
import { loadRoster } from '@/functions/roster/loadRoster';

import { findInvitees } from './findInvitees';

interface InvitedGuest {
  id: string;
  name: string;
  contact: string;
}

/** Invites each guest's `contact`, unless it has no account or the account is on the roster. */
export async function sendGuestInvites(
  unit: UnitOfWork,
  scope: CompetitionScope,
  guests: InvitedGuest[],
): Promise<void> {
  const contacts = guests.map(({ contact }) => contact);
  const userIdsByContact = await findInvitees(unit, contacts);
  const roster = await loadRoster(unit, scope.competition);
  await Promise.all(
    guests.map(async (guest) => {
      const inviteeId = userIdsByContact.get(guest.contact);
      if (!inviteeId || findTeamOfPlayer(roster, inviteeId)) return;
      await sendGuestInvite(unit, scope, guest, inviteeId);
    }),
  );
}

function sendGuestInvite(
  unit: UnitOfWork,
  { event, competition }: CompetitionScope,
  guest: InvitedGuest,
  inviteeId: string,
): Promise<void> {
  unit.set(guestInviteCollection.getKey(guest.id), {
    guestId: guest.id,
    eventId: event.id,
    competitionId: competition.id,
    inviteeId,
    addressedBy: isEmailContact(guest.contact) ? 'email' : 'username',
    expiresAt: unit.now + GUEST_INVITE_LIFETIME_MS,
  });
  grantEventAccess(unit, { eventId: event.id, userId: inviteeId, grant: `invite:${guest.id}` });
  return notifyUsers(unit, {
    userIds: [inviteeId],
    kind: 'invite',
    title: `You’re invited to ${event.name}`,
    body: `The organizer listed you as ${guest.name}. Accept to get your schedule and results.`,
    path: getEventPath(event.id),
    deduplicationKey: `guest-invite:${guest.id}`,
    mentionedUserIds: [guest.id],
  });
}

/** Deletes the guest's invite, if there is one, and the access that it granted. */
export async function deleteGuestInvite(unit: UnitOfWork, guestId: string): Promise<void> {
  const key = guestInviteCollection.getKey(guestId);
  const invite = await unit.get(key);
  if (!invite) return;
  const { eventId, inviteeId } = invite;
  unit.delete(key);
  revokeEventAccess(unit, { eventId, userId: inviteeId, grant: `invite:${guestId}` });
}

/** Deletes the invite that `callerId` answers. Refuses anyone but its invitee. */
export async function consumeGuestInvite(unit: UnitOfWork, guestId: string, callerId: string) {
  const invite = await unit.get(guestInviteCollection.getKey(guestId));
  if (invite?.inviteeId !== callerId) {
    throw new CommandError('not-found', 'That invite is no longer open.');
  }
  await deleteGuestInvite(unit, guestId);
}
