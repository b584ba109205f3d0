import { CommandError } from '@/domain/core/CommandError';
import { getItem } from '@/domain/engine/getItem';
import type { Season } from '@/domain/events/competition';
import { getLatestEndDate } from '@/domain/events/leagueSettings';

import { findMinCount } from './findMinCount';
import { layOutRoundRobin } from './layOutRoundRobin';
import { layOutShuffle } from './layOutShuffle';
import type { Layout, LayoutRequest, SeasonPlan, Shortfall } from './seasonPlan';
import { listSessions, type Session } from './sessions';
import { findTeamCountError } from './teamCount';

export interface PlanRequest extends Omit<LayoutRequest, 'sessions'> {
  season: Season;
  timeZone: string;
  now: number;
}

type PlanOutcome = { plan: SeasonPlan; shortfall: null } | { plan: null; shortfall: Shortfall };

/** Plans the rest of a season around its kept matches, or reports by how much it does not fit. */
export function planSeason({ season, timeZone, now, ...options }: PlanRequest): PlanOutcome {
  const teamCountError = findTeamCountError(season.teamFormat, options.teams.length);
  if (teamCountError) throw new CommandError('failed-precondition', teamCountError);

  const layOut = season.teamFormat === 'shuffle' ? layOutShuffle : layOutRoundRobin;
  const listSessionsUntil = (endDate: string) =>
    listSessions({ ...season, endDate }, timeZone, options.keptMatches, now);
  const request = { ...options, sessions: listSessionsUntil(season.endDate) };
  const { buildPlan, ...counts } = layOut(request);

  if (counts.matchCount === 0) {
    throw new CommandError(
      'failed-precondition',
      options.length === 'fill'
        ? 'There’s no time left for another round. Add dates in the league’s settings.'
        : 'All of those matches have been played. Choose more rounds.',
    );
  }
  if (counts.overflowCount === 0) return { plan: buildPlan(), shortfall: null };

  const possibleSessions = listSessionsUntil(getLatestEndDate(season.startDate));
  const remedies = findRemedies(layOut, request, possibleSessions);
  return { plan: null, shortfall: { ...counts, remedies } };
}

/** Finds the smallest change to the courts, the dates or the rounds that makes `request` fit. */
function findRemedies(
  layOut: (request: LayoutRequest) => Layout,
  request: LayoutRequest,
  possibleSessions: Session[],
): Shortfall['remedies'] {
  const canFitMatches = (overrides: Partial<LayoutRequest>) =>
    layOut({ ...request, ...overrides }).overflowCount === 0;

  const maxUsefulCourts = Math.floor(request.teams.length / 2);
  const courtCount = findMinCount(request.courtCount + 1, maxUsefulCourts, (count) =>
    canFitMatches({ courtCount: count }),
  );
  const sessionCount = findMinCount(request.sessions.length + 1, possibleSessions.length, (count) =>
    canFitMatches({ sessions: possibleSessions.slice(0, count) }),
  );
  const shortenedLayout = layOut({ ...request, length: 'fill' });

  return {
    courtCount: courtCount ?? null,
    extension: sessionCount
      ? {
          endDate: getItem(possibleSessions, sessionCount - 1).date,
          addedDateCount: sessionCount - request.sessions.length,
        }
      : null,
    roundCount: shortenedLayout.matchCount > 0 ? shortenedLayout.roundCount : null,
  };
}
