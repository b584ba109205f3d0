import type { Lineup } from '@/domain/matches/match';
import type { Team } from '@/domain/roster/team';
import { createLineup, pickPlayerIds, selectMembers } from '@/domain/schedule/lineups';

/** Returns who plays after `earlierMatchCount` matches. Only a rotating team's line-up varies. */
export function pickTeamLineup(team: Team, earlierMatchCount: number): Lineup {
  const earlierLineups: string[][] = [];
  while (earlierLineups.length < earlierMatchCount) {
    earlierLineups.push(pickPlayerIds(team, earlierLineups, []));
  }
  return createLineup(team, selectMembers(team, pickPlayerIds(team, earlierLineups, [])));
}
