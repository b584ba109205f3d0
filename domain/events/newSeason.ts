import { z } from 'zod';

import type { Season } from './competition';
import { getLeagueSettings } from './currentSettings';
import { getDefaultStartDate, suggestSeasonName } from './defaultSettings';
import type { League } from './event';
import { seasonSettingsSchema, type SeasonSettings } from './leagueSettings';
import { addDays, countDaysBetween, getWeekday } from './venueTime';

export const newSeasonSchema = seasonSettingsSchema.safeExtend({ copiesRoster: z.boolean() });
export type NewSeasonSettings = z.infer<typeof newSeasonSchema>;

/**
 * Copies the settings of `season`, moved by whole weeks so that its weekdays and length stay.
 * The suggested name differs from each of `usedNames`.
 */
export function suggestNextSeason(
  league: League,
  season: Season,
  usedNames: string[],
  now: number,
): SeasonSettings {
  const settings = getLeagueSettings(league, season);
  const startDate = getDefaultStartDate(now, league.timeZone, getWeekday(season.startDate));
  const offsetDays = countDaysBetween(season.startDate, startDate);
  return {
    ...settings,
    seasonName: suggestSeasonName(startDate, usedNames),
    startDate,
    endDate: addDays(settings.endDate, offsetDays),
    closingDate: settings.closingDate && addDays(settings.closingDate, offsetDays),
    refundDate: settings.refundDate && addDays(settings.refundDate, offsetDays),
    skippedDates: [],
  };
}
