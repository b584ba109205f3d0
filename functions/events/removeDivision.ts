import { CommandError } from '@/domain/core/CommandError';
import { eventCommands } from '@/domain/events/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { stageDivisionCancellation } from './cancellation';
import { loadDivision } from './loadCompetitions';
import { loadWritableCompetitionAs } from './loadEvent';

export const removeDivision = defineAtomicHandler(
  eventCommands.removeDivision,
  async (unit, { callerId, input: { divisionId } }) => {
    const { event } = await loadWritableCompetitionAs(unit, 'organizer', callerId, divisionId);
    const division = await loadDivision(unit, divisionId);
    if (division.status === 'finished' || event.summary.phase === 'finished') {
      throw new CommandError('failed-precondition', 'This division has already finished.');
    }
    if (event.summary.competitions.length === 1) {
      throw new CommandError(
        'failed-precondition',
        'This is the only division. Cancel the tournament instead.',
      );
    }
    await stageDivisionCancellation(unit, event, division, callerId);
  },
);
