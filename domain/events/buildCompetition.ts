import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { Division, Season } from './competition';
import { entrySettingsSchema, type DeadlineSettings } from './eventSettings';
import type { SeasonSettings } from './leagueSettings';
import type { DivisionSettings, TournamentSettings } from './tournamentSettings';
import { getVenueDayEnd, getVenueInstant } from './venueTime';

/** The fields that the server assigns, as opposed to those that settings determine. */
type AssignedField = 'id' | 'eventId' | 'status' | 'currency' | 'createdAt';

export type CompetitionTimes = Pick<Division, 'startsAt' | 'registrationClosesAt' | 'refundUntil'>;

/** To edit a season, pass the stored one as `assigned`. */
export function buildSeason(
  assigned: Pick<Season, AssignedField>,
  settings: SeasonSettings,
  timeZone: string,
): Season {
  const { startDate, endDate, startTime, endTime, slotMinutes } = settings;
  const isLadder = settings.format === 'ladder';
  const startsAt = getVenueInstant(startDate, isLadder ? '00:00' : startTime, timeZone);
  const skippedDates = settings.skippedDates.filter((date) => date >= startDate && date <= endDate);
  return {
    ...assigned,
    ...entrySettingsSchema.parse(settings),
    ...resolveTimes(settings, timeZone, startsAt, getVenueDayEnd(endDate, timeZone)),
    type: 'season',
    leagueId: assigned.eventId,
    name: settings.seasonName,
    startDate,
    endDate,
    startTime,
    endTime,
    slotMinutes,
    playingDays: isLadder ? [] : sortBy(uniq(settings.playingDays)),
    skippedDates: isLadder ? [] : sortBy(uniq(skippedDates)),
  };
}

/** To edit a division, pass the stored one as `assigned`. */
export function buildDivision(
  assigned: Pick<Division, AssignedField | 'sortIndex'> & CompetitionTimes,
  settings: DivisionSettings,
): Division {
  return {
    ...assigned,
    ...settings,
    type: 'division',
    tournamentId: assigned.eventId,
    format: settings.teamFormat,
  };
}

/** Returns the instants that every division of the tournament shares. */
export function getDivisionTimes(settings: TournamentSettings): CompetitionTimes {
  const startsAt = getVenueInstant(settings.date, settings.startTime, settings.timeZone);
  return resolveTimes(settings, settings.timeZone, startsAt, startsAt);
}

function resolveTimes(
  { closingDate, refundDate }: DeadlineSettings,
  timeZone: string,
  startsAt: number,
  defaultClosesAt: number,
): CompetitionTimes {
  return {
    startsAt,
    registrationClosesAt: closingDate ? getVenueDayEnd(closingDate, timeZone) : defaultClosesAt,
    refundUntil: refundDate ? getVenueDayEnd(refundDate, timeZone) : startsAt,
  };
}
