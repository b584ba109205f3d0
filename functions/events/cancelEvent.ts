import { CommandError } from '@/domain/core/CommandError';
import { eventCommands } from '@/domain/events/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { stageEventCancellation } from './cancellation';
import { loadEventAs } from './loadEvent';
import { stageAnnouncement } from './stageAnnouncement';

export const cancelEvent = defineAtomicHandler(
  eventCommands.cancelEvent,
  async (unit, { callerId, input: { eventId, message } }) => {
    const event = await loadEventAs(unit, 'owner', callerId, eventId);
    if (event.summary.phase === 'cancelled') {
      throw new CommandError('failed-precondition', 'This event is already cancelled.');
    }
    if (event.summary.phase === 'finished') {
      throw new CommandError('failed-precondition', 'This event has already finished.');
    }

    await stageEventCancellation(unit, event, message);
    if (message) stageAnnouncement(unit, { eventId, authorId: callerId, message });
  },
);
