import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import memoize from 'lodash/memoize';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { timestampSchema } from '@/domain/core/fieldSchemas';
import { getItem } from '@/domain/engine/getItem';
import { measureRotation } from '@/domain/engine/measureRotation';
import type { RotationMatch } from '@/domain/engine/rotatePartners';
import type { Match } from '@/domain/matches/match';

import type { Bye } from './byes';
import { getSidePlayerIds } from './lineups';
import { getEndTime, getMatchDate } from './matchTimes';

const countRangeSchema = z.object({ min: z.int(), max: z.int() });
export type CountRange = z.infer<typeof countRangeSchema>;

/** Each range is over the entrants: teams, or the players of a shuffle. */
export const previewSchema = z.object({
  matchCount: z.int(),
  roundCount: z.int(),
  dateCount: z.int(),
  /** The number of entrants that have a match. */
  entrantCount: z.int().optional(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  matchesPerEntrant: countRangeSchema,
  /** Counts only the dates on which the entrant plays. */
  matchesPerDate: countRangeSchema,
  /** The longest idle time between two matches of one entrant on one date. */
  longestWaitMs: z.int(),
  byesPerEntrant: countRangeSchema,
  /** Null unless the season is a shuffle. */
  rotation: z.object({ repeatedPartnerships: z.int(), sitOuts: countRangeSchema }).nullable(),
});
export type Preview = z.infer<typeof previewSchema>;

/** Measures the fit and fairness of `matches`. Returns null if there are none. */
export function buildPreview(matches: Match[], byes: Bye[]): Preview | null {
  if (matches.length === 0) return null;

  // Time zone conversion is slow, and simultaneous matches share their date.
  const getDate = memoize(getMatchDate, ({ scheduledAt }) => scheduledAt);
  const orderedMatches = sortBy(matches, 'scheduledAt');
  const entrantIds = uniq(matches.flatMap(getEntrantIds));
  const entrantSchedules = entrantIds.map((id) =>
    orderedMatches.filter((match) => getEntrantIds(match).includes(id)),
  );
  const entrantDays = entrantSchedules.flatMap((schedule) =>
    Object.values(groupBy(schedule, getDate)),
  );
  const byesByTeamId = groupBy(byes, 'teamId');
  const isShuffle = matches.every(({ sideA }) => sideA === null);

  return {
    matchCount: matches.length,
    roundCount: uniq(matches.map(({ round }) => round)).length,
    dateCount: uniq(matches.map(getDate)).length,
    entrantCount: entrantIds.length,
    startsAt: getItem(orderedMatches, 0).scheduledAt,
    endsAt: Math.max(...matches.map(getEndTime)),
    matchesPerEntrant: getLengthRange(entrantSchedules),
    matchesPerDate: getLengthRange(entrantDays),
    longestWaitMs: max(entrantDays.flatMap(listWaits)) ?? 0,
    byesPerEntrant: getLengthRange(entrantIds.map((id) => byesByTeamId[id] ?? [])),
    rotation: isShuffle ? measureShuffle(entrantIds, matches) : null,
  };
}

export function toRotationMatch(match: Match): RotationMatch {
  const { round } = match;
  return { round, sideA: getSidePlayerIds(match, 'A'), sideB: getSidePlayerIds(match, 'B') };
}

/** Returns the team ids, or in a shuffle the player ids. */
export function getEntrantIds({ sideA, sideB, playerIds }: Match): string[] {
  return sideA !== null && sideB !== null ? [sideA, sideB] : playerIds;
}

function measureShuffle(playerIds: string[], matches: Match[]): Preview['rotation'] {
  const measures = measureRotation(playerIds, matches.map(toRotationMatch));
  const sitOuts = { min: measures.minSitOuts, max: measures.maxSitOuts };
  return { repeatedPartnerships: measures.repeatedPartnerships, sitOuts };
}

function listWaits(orderedMatches: Match[]): number[] {
  return orderedMatches
    .slice(1)
    .map(({ scheduledAt }, index) => scheduledAt - getEndTime(getItem(orderedMatches, index)));
}

function getLengthRange(lists: unknown[][]): CountRange {
  const lengths = lists.map(({ length }) => length);
  return { min: min(lengths) ?? 0, max: max(lengths) ?? 0 };
}
