import { usernameCollection } from '@/domain/account/username';
import { CommandError } from '@/domain/core/CommandError';
import { getAdminPath } from '@/domain/core/routes';
import { eventCommands } from '@/domain/events/commands';
import { getEventKey, isOrganizer, MAX_CO_ORGANIZERS } from '@/domain/events/event';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { notifyUsers } from '@/functions/notifications/notifyUsers';

import { loadEventAs } from './loadEvent';

export const addCoOrganizer = defineAtomicHandler(
  eventCommands.addCoOrganizer,
  async (unit, { callerId, commandId, input: { eventId, username } }) => {
    const event = await loadEventAs(unit, 'owner', callerId, eventId);
    const usernameOwner = await unit.get(usernameCollection.getKey(username));
    if (!usernameOwner) {
      throw new CommandError('not-found', 'Nobody has that username.', 'username');
    }
    const { userId } = usernameOwner;
    if (isOrganizer(event, userId)) {
      throw new CommandError('already-exists', 'They already organize this event.', 'username');
    }
    const coOrganizerCount = event.organizerIds.length - 1;
    if (coOrganizerCount >= MAX_CO_ORGANIZERS) {
      const message = `An event can have up to ${MAX_CO_ORGANIZERS} co-organizers.`;
      throw new CommandError('resource-exhausted', message, 'username');
    }

    unit.update(getEventKey(eventId), { organizerIds: [...event.organizerIds, userId] });
    await notifyUsers(unit, {
      userIds: [userId],
      kind: 'invite',
      deduplicationKey: `co-organizer:${eventId}:${commandId}`,
      title: 'You’re a co-organizer',
      body: `${event.organizerName} added you to ${event.name}.`,
      path: getAdminPath(eventId, 'overview'),
      mentionedUserIds: [callerId],
    });
  },
);
