import without from 'lodash/without';

import { CommandError } from '@/domain/core/CommandError';
import { eventCommands } from '@/domain/events/commands';
import { getEventKey } from '@/domain/events/event';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadEventAs } from './loadEvent';

export const removeCoOrganizer = defineAtomicHandler(
  eventCommands.removeCoOrganizer,
  async (unit, { callerId, input: { eventId, userId } }) => {
    // A co-organizer is added without consent, and so may remove themselves.
    const requiredRole = userId === callerId ? 'organizer' : 'owner';
    const event = await loadEventAs(unit, requiredRole, callerId, eventId);
    if (userId === event.organizerId) {
      throw new CommandError('failed-precondition', 'The owner of an event can’t be removed.');
    }
    unit.update(getEventKey(eventId), { organizerIds: without(event.organizerIds, userId) });
  },
);
