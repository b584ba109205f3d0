import { LIMITS } from '@/domain/core/limits';
import { SEATS_PER_COURT } from '@/domain/engine/rotation/problem';
import type { TeamFormat } from '@/domain/events/competition';
import { getEntrantNoun } from '@/domain/events/labels';

export function getMinTeamCount(teamFormat: TeamFormat): number {
  return teamFormat === 'shuffle' ? SEATS_PER_COURT : 2;
}

/** Explains why a schedule cannot be generated for `teamCount` teams. Returns null if it can. */
export function findTeamCountError(teamFormat: TeamFormat, teamCount: number): string | null {
  const noun = getEntrantNoun(teamFormat);
  const minCount = getMinTeamCount(teamFormat);
  if (teamCount < minCount) return `A schedule needs at least ${minCount} confirmed ${noun}s.`;
  if (teamCount <= LIMITS.teamsPerRoundRobin) return null;
  return `A round robin holds up to ${LIMITS.teamsPerRoundRobin} ${noun}s, and this one has ${teamCount}. Add its matches by hand, or split the league.`;
}
