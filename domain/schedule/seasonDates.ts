import without from 'lodash/without';

import { CommandError } from '@/domain/core/CommandError';
import { buildSeason } from '@/domain/events/buildCompetition';
import type { Season } from '@/domain/events/competition';
import { getLeagueSettings } from '@/domain/events/currentSettings';
import { getLatestEndDate } from '@/domain/events/leagueSettings';
import { listPlayingDates } from '@/domain/events/playingDates';
import { addDays } from '@/domain/events/venueTime';

import type { SeasonScope } from './schedule';

/** Returns the season, extended if it ends before `date`. `field` labels a refusal. */
export function extendSeason(
  { event, competition: season }: SeasonScope,
  date: string,
  field: string,
): Season {
  if (date <= season.endDate) return season;
  assertWithinSeasonLimit(season, date, field);
  const settings = { ...getLeagueSettings(event, season), endDate: date };
  return buildSeason(season, settings, event.timeZone);
}

/** Returns the season with `date` skipped, so that generation avoids it, and `newDate` included. */
export function movePlayingDate(scope: SeasonScope, date: string, newDate: string): Season {
  const extendedSeason = extendSeason(scope, newDate, 'newDate');
  const season = { ...extendedSeason, skippedDates: without(extendedSeason.skippedDates, newDate) };
  const playingDates = listPlayingDates(season);
  // Valid settings have at least one playing date.
  if (!playingDates.includes(date) || playingDates.length === 1) return season;
  return { ...season, skippedDates: [...season.skippedDates, date].sort() };
}

export function assertWithinSeasonLimit(season: Season, date: string, field: string): void {
  if (date > getLatestEndDate(season.startDate)) {
    throw new CommandError('invalid-argument', 'A season can last up to a year.', field);
  }
}

/**
 * Returns the first playing day after `lastMatchDate` and `today` that is not skipped, even if it
 * extends the season. Null if there is none within the longest allowed season.
 */
export function suggestMakeUpDate(
  season: Season,
  lastMatchDate: string,
  today: string,
): string | null {
  const startDate = addDays(lastMatchDate < today ? today : lastMatchDate, 1);
  const endDate = getLatestEndDate(season.startDate);
  return listPlayingDates({ ...season, startDate, endDate })[0] ?? null;
}
