import { z } from 'zod';

import { localTimeSchema, nameSchema, weekdaySchema } from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';

import type { TeamFormat } from './competition';
import { leagueFormatSchema, leagueSchema, type LeagueFormat } from './event';
import {
  addFieldIssue,
  checkDeadlines,
  checkSkillRange,
  deadlineSettingsSchema,
  entrySettingsSchema,
  eventDateSchema,
  eventDetailsSchema,
  slotMinutesSchema,
} from './eventSettings';
import { getEntrantNoun } from './labels';
import { listPlayingDates } from './playingDates';
import { addDays, getMinuteOfDay } from './venueTime';

const MAX_SEASON_DAYS = 366;

/** The team formats that each league format permits. The first is its default. */
export const TEAM_FORMATS_BY_LEAGUE_FORMAT: Record<LeagueFormat, [TeamFormat, ...TeamFormat[]]> = {
  singles: ['singles'],
  doubles: ['doubles'],
  mixed_doubles: ['doubles'],
  ladder: ['singles', 'doubles'],
  round_robin: ['singles', 'doubles', 'shuffle'],
};

const seasonFieldsSchema = z.object({
  ...entrySettingsSchema.shape,
  ...deadlineSettingsSchema.shape,
  format: leagueFormatSchema,
  schedulingMode: leagueSchema.shape.schedulingMode,
  seasonName: nameSchema,
  startDate: eventDateSchema,
  endDate: eventDateSchema,
  playingDays: z.array(weekdaySchema).max(7),
  startTime: localTimeSchema,
  endTime: localTimeSchema,
  skippedDates: z.array(eventDateSchema).max(MAX_SEASON_DAYS),
  slotMinutes: slotMinutesSchema,
});
export type SeasonSettings = z.infer<typeof seasonFieldsSchema>;

/** Everything that can differ between two seasons of a league. Add fields with `safeExtend`. */
export const seasonSettingsSchema = seasonFieldsSchema.superRefine((settings, context) => {
  checkSkillRange(settings, context);
  checkDeadlines(settings, settings.endDate, context);
  checkRoundRobinCapacity(settings, context);
  if (!TEAM_FORMATS_BY_LEAGUE_FORMAT[settings.format].includes(settings.teamFormat)) {
    addFieldIssue(context, 'teamFormat', 'That doesn’t fit this league’s format.');
  }
  if (settings.endDate < settings.startDate) {
    addFieldIssue(context, 'endDate', 'The season can’t end before it starts.');
  } else if (!isValidDateRange(settings)) {
    addFieldIssue(context, 'endDate', 'A season can last up to a year.');
  } else if (settings.format !== 'ladder') {
    checkPlayingTimes(settings, context);
  }
});

export const leagueSettingsSchema = seasonSettingsSchema.safeExtend(eventDetailsSchema.shape);
export type LeagueSettings = z.infer<typeof leagueSettingsSchema>;

/** True when both dates are well-formed, ordered and at most `MAX_SEASON_DAYS` apart. */
export function isValidDateRange({
  startDate,
  endDate,
}: Pick<SeasonSettings, 'startDate' | 'endDate'>): boolean {
  return (
    [startDate, endDate].every((date) => eventDateSchema.safeParse(date).success) &&
    startDate <= endDate &&
    endDate <= getLatestEndDate(startDate)
  );
}

export function getLatestEndDate(startDate: string): string {
  return addDays(startDate, MAX_SEASON_DAYS);
}

function checkRoundRobinCapacity(settings: SeasonSettings, context: z.RefinementCtx): void {
  const isGenerated = settings.schedulingMode === 'auto_rr' && settings.format !== 'ladder';
  if (!isGenerated || settings.capacity <= LIMITS.teamsPerRoundRobin) return;
  const limit = `${LIMITS.teamsPerRoundRobin} ${getEntrantNoun(settings.teamFormat)}s`;
  addFieldIssue(
    context,
    'capacity',
    `A round robin holds up to ${limit}. For more, schedule by hand.`,
  );
}

function checkPlayingTimes(settings: SeasonSettings, context: z.RefinementCtx): void {
  if (settings.playingDays.length === 0) {
    addFieldIssue(context, 'playingDays', 'Choose at least one day.');
  } else if (listPlayingDates(settings).length === 0) {
    addFieldIssue(context, 'playingDays', 'These days leave no date to play in the season.');
  }
  const playingMinutes = getMinuteOfDay(settings.endTime) - getMinuteOfDay(settings.startTime);
  if (playingMinutes < settings.slotMinutes) {
    addFieldIssue(context, 'endTime', 'Leave time for at least one match.');
  }
}
