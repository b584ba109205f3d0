import { CommandError } from '@/domain/core/CommandError';
import { assertDateNotPast } from '@/domain/events/assertDateNotPast';
import { getDivisionTimes } from '@/domain/events/buildCompetition';
import { getTournamentSettings } from '@/domain/events/currentSettings';
import type { Tournament } from '@/domain/events/event';
import { getVenueDayEnd, getVenueInstant } from '@/domain/events/venueTime';
import { formatLocalDay } from '@/domain/format/calendar';
import { scheduleCommands } from '@/domain/schedule/commands';
import { diffMatches } from '@/domain/schedule/matchChanges';
import { isMovable, moveMatch, moveToDate } from '@/domain/schedule/matchTimes';
import { isScheduledSeason } from '@/domain/schedule/schedule';
import { movePlayingDate } from '@/domain/schedule/seasonDates';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadDivisions } from '@/functions/events/loadCompetitions';
import { saveCompetition, saveEvent } from '@/functions/events/saveCompetition';

import { assertSlotsFree, loadMatchesBetween } from './loadMatches';
import { loadEditableSchedule, updateByes } from './loadSchedule';
import { saveMatchChanges } from './saveMatchChanges';

export const postponeDay = defineAtomicHandler(
  scheduleCommands.postponeDay,
  async (unit, { callerId, input: { competitionId, date, fromTime, newDate } }) => {
    const scope = await loadEditableSchedule(unit, callerId, competitionId);
    const { id: eventId, timeZone } = scope.event;
    assertDateNotPast('newDate', newDate, timeZone, unit.now);
    if (newDate === date) {
      throw new CommandError('invalid-argument', 'Choose a different date.', 'newDate');
    }

    const startsAt = getVenueInstant(date, fromTime, timeZone);
    const endsAt = getVenueDayEnd(date, timeZone);
    const dayMatches = await loadMatchesBetween(unit, eventId, { startsAt, endsAt });
    const matches = dayMatches.filter((match) => match.published && isMovable(match));
    if (matches.length === 0) {
      const message = 'No unfinished match starts that day at or after this time.';
      throw new CommandError('failed-precondition', message, 'fromTime');
    }

    function postponeItem<Item extends { scheduledAt: number }>(item: Item): Item {
      if (item.scheduledAt < startsAt || item.scheduledAt > endsAt) return item;
      return { ...item, scheduledAt: moveToDate(item.scheduledAt, newDate, timeZone) };
    }
    const movedMatches = matches.map((match) => moveMatch(match, postponeItem(match)));
    await assertSlotsFree(unit, scope, movedMatches, 'newDate');

    if (isScheduledSeason(scope)) {
      await saveCompetition(unit, movePlayingDate(scope, date, newDate));
      await updateByes(unit, scope, (byes) => byes.map(postponeItem));
    } else if (scope.event.type === 'tournament' && scope.event.date === date) {
      await moveTournament(unit, scope.event, newDate);
    }
    await saveMatchChanges(unit, scope, diffMatches(matches, movedMatches), {
      actorId: callerId,
      reason: `Play on ${formatLocalDay(date)} has moved.`,
    });
    return { movedCount: matches.length };
  },
);

/** The date must follow the matches, because a tournament's phase is `finished` after it. */
async function moveTournament(unit: UnitOfWork, tournament: Tournament, date: string) {
  const divisions = (await loadDivisions(unit, tournament)).map((division) => ({
    ...division,
    ...getDivisionTimes({ ...getTournamentSettings(tournament, division), date }),
  }));
  await saveEvent(unit, { ...tournament, date }, divisions);
}
