import without from 'lodash/without';

import { CommandError } from '@/domain/core/CommandError';
import { getCompetitionPath } from '@/domain/core/routes';
import { guestCommands } from '@/domain/guests/commands';
import { getGuestEntryOrRefuse } from '@/domain/guests/replaceGuest';
import { findTeamOfPlayer } from '@/domain/roster/roster';
import { notifyUsers } from '@/functions/notifications/notifyUsers';
import { defineRosterHandler } from '@/functions/roster/defineRosterHandler';
import { loadPlayer } from '@/functions/roster/loadPlayer';
import { loadRoster } from '@/functions/roster/loadRoster';

import { consumeGuestInvite } from './guestInvites';
import { replaceGuest } from './replaceGuest';

export const acceptGuestInvite = defineRosterHandler(
  guestCommands.acceptGuestInvite,
  'viewer',
  async (unit, scope, { callerId, input: { guestId } }) => {
    const { event, competition } = scope;
    await consumeGuestInvite(unit, guestId, callerId);
    const roster = await loadRoster(unit, competition);
    const { team } = getGuestEntryOrRefuse(roster, guestId);
    if (findTeamOfPlayer(roster, callerId)) {
      const message = 'You already have an entry here. Leave it first to take this spot instead.';
      throw new CommandError('already-exists', message);
    }

    const player = await loadPlayer(unit, callerId);
    await replaceGuest(unit, { ...scope, teamId: team.id, guestId, player });
    await notifyUsers(unit, {
      userIds: without([...event.organizerIds, ...team.memberIds], callerId),
      kind: 'registration',
      title: `${player.displayName} accepted their spot`,
      body: `They now play in ${event.name} with their own account.`,
      path: getCompetitionPath(event.id, 'teams', competition.id),
      deduplicationKey: `guest-accepted:${guestId}`,
      mentionedUserIds: [callerId],
    });
  },
);
