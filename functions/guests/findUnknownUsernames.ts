import { guestCommands } from '@/domain/guests/commands';
import { defineHandler } from '@/functions/core/commandHandler';
import { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadWritableCompetitionAs } from '@/functions/events/loadEvent';

import { findInvitees } from './findInvitees';

export const findUnknownUsernames = defineHandler(
  guestCommands.findUnknownUsernames,
  async (server, { callerId, input: { competitionId, usernames } }) => {
    const unit = new UnitOfWork(server);
    await loadWritableCompetitionAs(unit, 'organizer', callerId, competitionId);
    const userIdsByUsername = await findInvitees(unit, usernames);
    return usernames.filter((username) => !userIdsByUsername.has(username));
  },
);
