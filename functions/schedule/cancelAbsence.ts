import { userCollection } from '@/domain/account/user';
import { MY_SCHEDULE_PATH } from '@/domain/core/routes';
import { formatDay } from '@/domain/format/instant';
import { absenceCollection } from '@/domain/schedule/absence';
import { scheduleCommands } from '@/domain/schedule/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { assertEventRole, loadEvent } from '@/functions/events/loadEvent';

import { notifyAbsence } from './notifyAbsence';

/** Leaves the line-ups as they are: the organizer decides whether to undo a substitution. */
export const cancelAbsence = defineAtomicHandler(
  scheduleCommands.cancelAbsence,
  async (unit, call) => {
    const { callerId, input } = call;
    const absenceKey = absenceCollection.getKey(input.absenceId);
    const absence = await unit.getOrRefuse(absenceKey, 'That absence was already taken back.');
    const event = await loadEvent(unit, absence.eventId);
    if (absence.playerId !== callerId) await assertEventRole(unit, 'organizer', callerId, event);
    unit.delete(absenceKey);

    // A guest or a deleted account has no profile.
    const user = await unit.get(userCollection.getKey(absence.playerId));
    if (!user) return;
    const day = formatDay(absence.startsAt, absence.timeZone);
    const body = `${user.displayName} can play on ${day} after all.`;
    await notifyAbsence(unit, call, { event, absence, body, viewerPath: MY_SCHEDULE_PATH });
  },
);
