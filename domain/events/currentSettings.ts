import pick from 'lodash/pick';

import type { Competition, Division, Season } from './competition';
import type { League, Tournament } from './event';
import { entrySettingsSchema, eventDetailsSchema, type DeadlineSettings } from './eventSettings';
import type { LeagueSettings } from './leagueSettings';
import { type TournamentSettings } from './tournamentSettings';
import { getVenueDate, getVenueDayEnd } from './venueTime';

// Each function recovers the settings that produce the stored documents, to fill an edit form.

export function getLeagueSettings(league: League, season: Season): LeagueSettings {
  const defaultClosesAt = getVenueDayEnd(season.endDate, league.timeZone);
  return {
    ...eventDetailsSchema.parse(league),
    ...entrySettingsSchema.parse(season),
    ...getDeadlineSettings(season, league.timeZone, defaultClosesAt),
    ...pick(league, 'format', 'schedulingMode'),
    ...pick(season, 'startDate', 'endDate', 'playingDays', 'skippedDates'),
    ...pick(season, 'startTime', 'endTime', 'slotMinutes'),
    seasonName: season.name,
  };
}

/** All divisions share their deadlines, so `division` can be any of them. */
export function getTournamentSettings(
  tournament: Tournament,
  division: Division,
): TournamentSettings {
  return {
    ...eventDetailsSchema.parse(tournament),
    ...getDeadlineSettings(division, tournament.timeZone, division.startsAt),
    ...pick(tournament, 'date', 'startTime', 'slotMinutes', 'autoConfirmMinutes'),
  };
}

function getDeadlineSettings(
  { registrationClosesAt, refundUntil, startsAt }: Competition,
  timeZone: string,
  defaultClosesAt: number,
): DeadlineSettings {
  const getChosenDate = (instant: number, defaultInstant: number) =>
    instant === defaultInstant ? null : getVenueDate(instant, timeZone);
  return {
    closingDate: getChosenDate(registrationClosesAt, defaultClosesAt),
    refundDate: getChosenDate(refundUntil, startsAt),
  };
}
