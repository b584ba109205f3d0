import { assertDateNotPast } from '@/domain/events/assertDateNotPast';
import { getDivisionTimes } from '@/domain/events/buildCompetition';
import { eventCommands } from '@/domain/events/commands';
import { eventDetailsSchema } from '@/domain/events/eventSettings';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadEditableTournament } from './loadCompetitions';
import { saveEdit } from './saveEdit';

export const updateTournament = defineAtomicHandler(
  eventCommands.updateTournament,
  async (unit, call) => {
    const { eventId, settings } = call.input;
    const { date, startTime, slotMinutes, autoConfirmMinutes, timeZone } = settings;
    const { tournament, divisions } = await loadEditableTournament(unit, call.callerId, eventId);
    if (date !== tournament.date) assertDateNotPast('date', date, timeZone, unit.now);

    const details = eventDetailsSchema.parse(settings);
    const times = getDivisionTimes(settings);
    await saveEdit(
      unit,
      call,
      { ...tournament, ...details, date, startTime, slotMinutes, autoConfirmMinutes },
      divisions.map((division) => ({ ...division, ...times })),
    );
  },
);
