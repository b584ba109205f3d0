import { assertDateNotPast } from '@/domain/events/assertDateNotPast';
import { getDivisionTimes } from '@/domain/events/buildCompetition';
import { eventCommands } from '@/domain/events/commands';
import { summarizeTournament } from '@/domain/events/summarizeEvent';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { issueInviteCode } from '@/functions/invites/issueInviteCode';

import { prepareDivision } from './prepareCompetition';
import { prepareEvent } from './prepareEvent';
import { saveEvent } from './saveCompetition';

export const createTournament = defineAtomicHandler(
  eventCommands.createTournament,
  async (unit, { callerId, input }) => {
    const { date, startTime, slotMinutes, autoConfirmMinutes } = input;
    assertDateNotPast('date', date, input.timeZone, unit.now);

    const event = await prepareEvent(unit, 'tournament', callerId, input);
    const times = getDivisionTimes(input);
    const divisions = await Promise.all(
      input.divisions.map((settings, sortIndex) =>
        prepareDivision(unit, event, settings, { ...times, sortIndex }),
      ),
    );
    const tournament = summarizeTournament(
      { ...event, date, startTime, slotMinutes, autoConfirmMinutes },
      divisions,
      unit.now,
    );

    await saveEvent(unit, tournament, divisions);
    await issueInviteCode(unit, tournament.id);
    return { eventId: tournament.id };
  },
);
