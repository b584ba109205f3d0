import { z } from 'zod';

import { skillRatingSchema } from '@/domain/core/fieldSchemas';
import {
  leagueFormatSchema,
  type CompetitionSummary,
  type SportEvent,
} from '@/domain/events/event';
import { LEAGUE_FORMAT_LABELS, TEAM_FORMAT_LABELS } from '@/domain/events/labels';

export const RADIUS_OPTIONS_MILES = [10, 25, 50] as const;

const formatFilterSchema = z.enum([...leagueFormatSchema.options, 'shuffle', 'tournament']);
type FormatFilter = z.infer<typeof formatFilterSchema>;

export const FORMAT_FILTERS = formatFilterSchema.options;

export const FORMAT_FILTER_LABELS: Record<FormatFilter, string> = {
  ...LEAGUE_FORMAT_LABELS,
  shuffle: TEAM_FORMAT_LABELS.shuffle,
  tournament: 'Tournament',
};

/** A null `format` or `skillRating` matches every event. */
export const discoverFiltersSchema = z.object({
  radiusMiles: z.literal(RADIUS_OPTIONS_MILES),
  format: formatFilterSchema.nullable(),
  skillRating: skillRatingSchema.nullable(),
});
export type DiscoverFilters = z.infer<typeof discoverFiltersSchema>;

export const DEFAULT_FILTERS: DiscoverFilters = {
  radiusMiles: 25,
  format: null,
  skillRating: null,
};

/** A tournament matches only if one division satisfies both the format and the rating. */
export function matchesFilters(
  event: SportEvent,
  { format, skillRating }: Pick<DiscoverFilters, 'format' | 'skillRating'>,
): boolean {
  return event.summary.competitions.some(
    (competition) =>
      (format === null || matchesFormat(event, competition, format)) &&
      (skillRating === null ||
        (skillRating >= competition.skillMin && skillRating <= competition.skillMax)),
  );
}

function matchesFormat(
  event: SportEvent,
  { teamFormat }: CompetitionSummary,
  format: FormatFilter,
): boolean {
  switch (format) {
    case 'singles':
    case 'shuffle':
      return teamFormat === format;
    case 'doubles':
      return teamFormat !== 'singles';
    case 'tournament':
      return event.type === 'tournament';
    default:
      return event.type === 'league' && event.format === format;
  }
}
