import { formatList, formatOrdinal } from '@/domain/format/text';
import { findTeam, type Roster } from '@/domain/roster/roster';
import type { Team } from '@/domain/roster/team';
import { formatRating } from '@/domain/format/rating';
import type { Pool } from '@/domain/standings/resultRecord';
import type { Qualifier } from '@/domain/tournaments/bracket';
import { countByes } from '@/domain/tournaments/bracketNodes';
import { listSeededTeams } from '@/domain/tournaments/pools';

export interface SeedRow {
  seed: number;
  teamId: string;
  name: string;
  detail: string;
  badge: string | null;
}

export function listPoolSeedRows(roster: Roster, pools: Pool[]): SeedRow[] {
  const badgesByTeamId = new Map(
    pools.flatMap(({ label, teamIds }) => teamIds.map((teamId) => [teamId, `Pool ${label}`])),
  );
  return listSeededTeams(roster).map((team, index) => ({
    seed: index + 1,
    teamId: team.id,
    name: team.name,
    detail: describeRatings(team),
    badge: badgesByTeamId.get(team.id) ?? null,
  }));
}

export function listQualifierRows(roster: Roster, qualifiers: Qualifier[]): SeedRow[] {
  const byeCount = countByes(qualifiers.length);
  return qualifiers.map(({ teamId, poolLabel, poolRank }, index) => ({
    seed: index + 1,
    teamId,
    name: findTeam(roster, teamId)?.name ?? 'Withdrawn',
    detail: `${formatOrdinal(poolRank)} in Pool ${poolLabel}`,
    badge: index < byeCount ? 'Bye' : null,
  }));
}

export function describeAdvancing(advancePerPool: number): string {
  return advancePerPool === 1
    ? 'The winner of each pool goes on to the bracket.'
    : `The top ${advancePerPool} of each pool go on to the bracket.`;
}

export function describeByes(seedCount: number): string {
  const byeCount = countByes(seedCount);
  if (byeCount === 0) return 'Everyone plays in the first round.';
  if (byeCount === 1) return 'The top seed has a bye.';
  return `The top ${byeCount} seeds have byes.`;
}

function describeRatings({ members }: Team): string {
  const ratings = members.flatMap(({ skillRating }) => skillRating ?? []);
  return ratings.length > 0 ? `Rated ${formatList(ratings.map(formatRating))}` : 'Not rated';
}
